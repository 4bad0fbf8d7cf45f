import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { useConfirm } from '@/components/controls/use-confirm';
import { SPACE } from '@/design/metrics';
import { signOut } from '@/stores/account-actions';
import { syncCare, unsentCount, useCare } from '@/stores/care-store';
import { showToast } from '@/stores/toast-store';

import { DeleteAccountSheet } from './delete-account-sheet';

/** Undefined while the device's store cannot be read. */
function countUnsent(): number | undefined {
  const state = useCare.getState();
  return state.phase === 'ready' ? unsentCount(state) : undefined;
}

export function LeaveButtons(): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const { confirm, dialog } = useConfirm();

  async function mayLeave(): Promise<boolean> {
    if (countUnsent() !== 0) await syncCare();
    const count = countUnsent();
    if (count === 0) return true;
    return confirm({
      title: count === undefined ? t('profile.maybeUnsent') : t('profile.unsentTitle', { count }),
      message: t('profile.unsentMessage'),
      confirmLabel: t('profile.signOutAnyway'),
      cancelLabel: t('profile.staySignedIn'),
      destructive: true,
    });
  }

  async function leave(): Promise<void> {
    if (!(await mayLeave())) return;
    await signOut();
    showToast(t('profile.signedOut'));
  }

  return (
    <View style={styles.buttons}>
      <Button look="outline" icon="signOut" label={t('profile.signOut')} onPress={leave} />
      <Button look="destructiveText" label={t('profile.deleteAccount')} onPress={() => setDeleting(true)} />
      {dialog}
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.sm } });
