import { dueSoon } from '@petcare/domain/care/timeline';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CareItemRow } from '@/components/care/care-item-row';
import { SectionTitle } from '@/components/controls/headers';
import { Notice } from '@/components/controls/notice';
import { RetryNotice } from '@/components/controls/retry-notice';
import { SPACE } from '@/design/metrics';
import { refreshCare, useCare } from '@/stores/care-store';
import { allowReminders, CAN_OPEN_SETTINGS, useReminders } from '@/stores/reminder-store';

/** What Home shows above the pets: notices, then Due soon. */
export function HomeSummary(): ReactElement {
  const { t } = useTranslation();
  const { pets, items, refused, syncFailure } = useCare();
  const { enabled, access } = useReminders();
  const due = useMemo(() => dueSoon(items), [items]);
  return (
    <View style={styles.summary}>
      {!!syncFailure && <RetryNotice failure={syncFailure} onRetry={refreshCare} />}
      {refused > 0 && (
        <Notice
          tone="error"
          title={t('pets.refused', { total: refused })}
          message={t('pets.refusedMessage')}
        />
      )}
      {enabled && (access === 'denied' || access === 'blocked') && (
        <Notice
          tone="warning"
          icon="bellOff"
          title={t('pets.remindersOff')}
          message={t('pets.remindersOffMessage')}
          onPress={access === 'denied' || CAN_OPEN_SETTINGS ? allowReminders : undefined}
        />
      )}
      {due.length > 0 && <SectionTitle title={t('pets.dueSoon')} />}
      {due.map((item) => (
        <CareItemRow key={item.id} item={item} petName={pets.find(({ id }) => id === item.petId)?.name} />
      ))}
      <SectionTitle title={t('pets.total', { total: pets.length })} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.md } });
