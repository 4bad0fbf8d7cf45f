import type { Pin } from '@petcare/domain/directory/pin';
import type { Category } from '@petcare/domain/directory/provider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/controls/badge';
import { Card } from '@/components/controls/card';
import { IconDisc } from '@/components/controls/icon';
import { Notice } from '@/components/controls/notice';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { describeStatus, type StatusClock } from '@/i18n/describe-status';
import { useLanguage } from '@/i18n/i18n';
import { categoriesOf, leadCategory, placeName } from '@/i18n/place-words';

const isEmergencyService = (category: Category): boolean => category === 'emergency' || category === 'blood';

/** Both names, the status now, the categories and the emergency services. */
export function PlaceIdentity({ pin, clock }: { pin: Pin; clock: StatusClock }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = placeName(language, pin);
  const otherName = placeName(language === 'th' ? 'en' : 'th', pin);
  const { text, tone, icon, holiday } = describeStatus(t, language, pin, clock);
  const categories = categoriesOf(pin);
  const services = categories.filter(isEmergencyService);

  const badges = (shown: Category[], badgeTone: 'brand' | 'error'): ReactElement => (
    <View style={styles.badges}>
      {shown.map((category) => (
        <Badge key={category} tone={badgeTone} icon={category} label={t(`places.categories.${category}`)} />
      ))}
    </View>
  );

  return (
    <Card raised>
      <View style={styles.names}>
        <IconDisc name={leadCategory(pin)} size={56} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          {otherName !== name && <Text variant="secondary">{otherName}</Text>}
        </View>
      </View>
      <Badge label={text} tone={tone} icon={icon} />
      {!!holiday && <Notice tone="warning" icon="calendar" title={holiday} />}
      {services.length < categories.length &&
        badges(
          categories.filter((category) => !isEmergencyService(category)),
          'brand',
        )}
      {services.length > 0 && (
        <View style={styles.services}>
          <Text role="heading" aria-level={3} variant="label">
            {t('places.detail.emergencyServices')}
          </Text>
          {badges(services, 'error')}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  services: { gap: SPACE.xs },
});
