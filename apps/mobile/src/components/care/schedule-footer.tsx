import type { Pet } from '@petcare/domain/care/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Text } from '@/components/controls/text';
import { useConfirm } from '@/components/controls/use-confirm';
import { SPACE } from '@/design/metrics';
import { care } from '@/stores/care-store';
import { offerReminders } from '@/stores/reminder-store';
import { showToast } from '@/stores/toast-store';

import { useCareWrite } from './use-care-write';

export function ScheduleFooter({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const { write, failureNotice } = useCareWrite();
  const label = t('careItems.regenerate');

  async function regenerate(): Promise<void> {
    if (!(await confirm({ title: label, message: t('careItems.regenerateMessage'), confirmLabel: label })))
      return;
    const changed = await care.generateSchedule(pet.id);
    showToast(t(changed > 0 ? 'careItems.regenerated' : 'careItems.upToDate'));
    if (changed > 0) void offerReminders().catch(() => {});
  }

  return (
    <View style={styles.footer}>
      <Text variant="secondary">{t('careItems.vetNote')}</Text>
      {failureNotice}
      <Button look="outline" icon="refresh" label={label} onPress={() => write(regenerate)} />
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.md } });
