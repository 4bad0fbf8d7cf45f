import type { NearbyPin } from '@petcare/domain/directory/pin';
import type { Category } from '@petcare/domain/directory/provider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/controls/badge';
import { IconDisc } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { describeStatus, type StatusClock } from '@/i18n/describe-status';
import { useLanguage } from '@/i18n/i18n';
import { describeDistance, describeLocality, dotted, leadCategory, placeName } from '@/i18n/place-words';

const NEARBY_M = 30_000;

export interface PlaceFactsProps {
  pin: NearbyPin;
  clock: StatusClock;
  /** The categories that the user filtered by. */
  asked?: readonly Category[];
}

/** What every row and card says of a place: name, distance, kind, district and status. */
export function PlaceFacts({ pin, clock, asked }: PlaceFactsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const category = leadCategory(pin, asked);
  const { text, tone, icon, holiday } = describeStatus(t, language, pin, clock);
  return (
    <View style={styles.facts}>
      <IconDisc name={category} size={40} />
      <View style={styles.words}>
        <Text variant="subheading">{placeName(language, pin)}</Text>
        <Text variant="secondary">
          <Text variant="label" color="brand">
            {describeDistance(t, pin.distanceM)}
          </Text>
          {` · ${dotted(t(`places.categories.${category}`), describeLocality(t, language, pin, pin.distanceM < NEARBY_M))}`}
        </Text>
        <View style={styles.badges}>
          <Badge label={text} tone={tone} icon={icon} />
          {pin.sample && <Badge label={t('places.sample')} />}
        </View>
        {!!holiday && (
          <Text variant="caption" color="warning">
            {holiday}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs / 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs / 2 },
});
