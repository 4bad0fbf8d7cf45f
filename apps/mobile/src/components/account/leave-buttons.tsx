import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { SPACE } from '@/design/metrics';
import { signOut } from '@/stores/account-actions';
import { showToast } from '@/stores/toast-store';

import { DeleteAccountSheet } from './delete-account-sheet';

export function LeaveButtons(): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);

  async function leave(): Promise<void> {
    await signOut();
    showToast(t('profile.signedOut'));
  }

  return (
    <View style={styles.buttons}>
      <Button look="outline" icon="signOut" label={t('profile.signOut')} onPress={leave} />
      <Button look="destructiveText" label={t('profile.deleteAccount')} onPress={() => setDeleting(true)} />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.sm } });
