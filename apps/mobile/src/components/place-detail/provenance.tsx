import type { SavedPlace } from '@petcare/domain/directory/saved-places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { openWebPage } from '@/services/hand-offs';

const OPEN_STREET_MAP = /open\s?street\s?map|\bOSM\b/i;

/** When the facts were checked and where they came from, with the credit that OpenStreetMap's licence asks for. */
export function Provenance({ checkedOn, source }: NonNullable<SavedPlace['details']>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.notes}>
      <Text variant="secondary">
        {checkedOn
          ? t('places.detail.checkedOn', { date: formatDate(language, checkedOn) })
          : t('places.detail.neverChecked')}
      </Text>
      {!!source && <Text variant="secondary">{t('places.detail.source', { source })}</Text>}
      {OPEN_STREET_MAP.test(source) && (
        <Button
          look="text"
          icon="external"
          label={t('places.detail.osmCredit')}
          onPress={() => openWebPage('https://www.openstreetmap.org/copyright')}
          style={styles.credit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACE.xs },
  credit: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
