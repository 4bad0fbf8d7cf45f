import { DELETE_WORD } from '@petcare/domain/accounts/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/controls/notice';
import { Sheet } from '@/components/controls/sheet';
import { TextEntry } from '@/components/controls/text-entry';
import { deleteAccount } from '@/stores/account-actions';
import { showToast } from '@/stores/toast-store';

import { useSend } from './use-send';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { send, sending, failureNotice } = useSend();

  const submit = (): Promise<void> =>
    send(async () => {
      await deleteAccount();
      showToast(t('profile.deleted'));
    });

  return (
    <Sheet title={t('profile.deleteAccount')} onClose={onClose}>
      <Notice tone="warning" title={t('profile.deleteWarning')} message={t('profile.deleteMessage')} />
      <TextEntry
        label={t('profile.typeToConfirm', { word: DELETE_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {failureNotice}
      <Button
        look="destructive"
        label={t('profile.deleteForGood')}
        disabled={typed.trim() !== DELETE_WORD}
        busy={sending}
        onPress={submit}
      />
    </Sheet>
  );
}
