import type { DoneFields } from '@petcare/domain/care/forms';
import { canSkipMissed } from '@petcare/domain/care/items';
import type { CareItem } from '@petcare/domain/care/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { SPACE } from '@/design/metrics';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { care } from '@/stores/care-store';
import { showToast } from '@/stores/toast-store';

import { DoneSheet } from './done-sheet';
import { useCareWrite } from './use-care-write';

interface Props {
  item: CareItem;
  /** Stores what was edited in the form, runs `action` and leaves. An invalid form stops all three. */
  saveThen: (action: () => Promise<void>) => Promise<void>;
}

/** The ways to finish an open item. */
export function ItemActions({ item, saveThen }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const [isMarking, setMarking] = useState(false);
  const { write, failureNotice } = useCareWrite();

  const offer = (message: string, label: string, change: () => Promise<unknown>): void =>
    showToast(message, { label, onPress: () => change().catch(() => showToast(t('careItems.saveFailed'))) });

  const finish = (outcome: string, change: (id: string) => Promise<CareItem | undefined>): Promise<void> =>
    saveThen(async () => {
      const next = await change(item.id);
      const message = next
        ? t('careItems.nextDue', { outcome, date: formatDate(language, next.dueAt) })
        : outcome;
      offer(message, t('common.undo'), () => care.undo(item.id));
      if (next && canSkipMissed(next, now))
        offer(t('careItems.nextOverdue'), t('careItems.skipMissed'), () => care.skipMissed(next.id));
    });
  const skipWith = (change: typeof care.skip): Promise<void> =>
    write(() => finish(t('careItems.skipped'), change));

  async function markDone(done: DoneFields): Promise<void> {
    await finish(t('careItems.markedDone'), (id) => care.markDone(id, done));
    setMarking(false);
  }

  return (
    <View style={styles.actions}>
      <Button
        look="tinted"
        icon="done"
        label={t('careItems.markDone')}
        onPress={() => setMarking(true)}
        style={styles.action}
      />
      <Button
        look="outline"
        icon="skip"
        label={t('careItems.skip')}
        onPress={() => skipWith(care.skip)}
        style={styles.action}
      />
      {canSkipMissed(item, now) && (
        <Button
          look="outline"
          label={t('careItems.skipMissed')}
          onPress={() => skipWith(care.skipMissed)}
          style={styles.action}
        />
      )}
      {failureNotice && <View style={styles.notice}>{failureNotice}</View>}
      {isMarking && <DoneSheet onDone={markDone} onClose={() => setMarking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  notice: { width: '100%' },
});
