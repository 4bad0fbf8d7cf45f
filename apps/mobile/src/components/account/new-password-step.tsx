import { signUpSchema } from '@petcare/domain/accounts/credentials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/controls/notice';
import { Text } from '@/components/controls/text';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { accountsApi } from '@/services/accounts-api';
import { showToast } from '@/stores/toast-store';

import { PasswordEntry } from './password-entry';
import { useSend } from './use-send';

const formSchema = signUpSchema.pick({ password: true });

interface Props {
  passwordRetired: boolean;
  onDone: () => void;
}

export function NewPasswordStep({ passwordRetired, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { password: '' });
  const { send, sending, failureNotice } = useSend();

  const submit = (): Promise<void> =>
    send(
      form.handleSubmit(async ({ password }) => {
        await accountsApi.setPassword(password);
        showToast(t('account.passwordSaved'));
        onDone();
      }),
    );

  return (
    <>
      {passwordRetired ? (
        <Notice icon="lock" title={t('account.retiredTitle')} message={t('account.retiredMessage')} />
      ) : (
        <Text color="textSecondary">{t('account.newPasswordNote')}</Text>
      )}
      <PasswordEntry
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        isNew
        onSubmit={submit}
      />
      {failureNotice}
      <Button label={t('account.savePassword')} busy={sending} onPress={submit} />
      <Button look="text" label={t('account.notNow')} onPress={onDone} />
    </>
  );
}
