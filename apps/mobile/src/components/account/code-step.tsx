import { codeSignInSchema, SIGN_IN_CODE } from '@petcare/domain/accounts/sign-in-code';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Notice } from '@/components/controls/notice';
import { SwitchRow } from '@/components/controls/switch-row';
import { Text } from '@/components/controls/text';
import { FormTextEntry } from '@/components/controls/text-entry';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { currentLanguage } from '@/i18n/i18n';
import { accountsApi } from '@/services/accounts-api';
import { isRefusal } from '@/services/http-client';
import { beginSession } from '@/stores/session-store';

import { requestCode, type CodeRequest } from './request-code';
import { useSend } from './use-send';

const formSchema = codeSignInSchema.pick({ code: true });

/** Counts by the clock, since timers stop while the user is in their mail app. */
function ResendButton({ askedAt, onPress }: { askedAt: number; onPress: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(askedAt);
  const seconds = SIGN_IN_CODE.resendSeconds - Math.floor((now - askedAt) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      look="text"
      disabled={isWaiting}
      label={isWaiting ? t('account.resendIn', { seconds }) : t('account.resend')}
      onPress={onPress}
    />
  );
}

interface Props {
  firstRequest: CodeRequest;
  forgotPassword: boolean;
  onChangeEmail: () => void;
  onSignedIn: (outcome: { wantsPassword: boolean; passwordRetired: boolean }) => void;
}

export function CodeStep({ firstRequest, forgotPassword, onChangeEmail, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ email, at, tooSoon }, setRequest] = useState(firstRequest);
  const [wantsPassword, setWantsPassword] = useState(forgotPassword);
  const form = useSchemaForm(formSchema, { code: '' });
  const { send, sending, failureNotice } = useSend((failure, message) => {
    const isWrong = isRefusal(failure, 'WRONG_CODE');
    if (isWrong) form.setError('code', { message }, { shouldFocus: true });
    return isWrong;
  });

  const submit = (): Promise<void> =>
    send(
      form.handleSubmit(async ({ code }) => {
        const { passwordRetired, ...session } = await accountsApi.signInWithCode(
          email,
          code,
          currentLanguage(),
        );
        await beginSession(session);
        onSignedIn({ wantsPassword, passwordRetired });
      }),
    );

  const resend = (): Promise<void> =>
    send(async () => {
      setRequest(await requestCode(email));
      form.reset();
    });

  return (
    <>
      <Text color="textSecondary">
        {t('account.codeSentTo', { email, minutes: SIGN_IN_CODE.validMinutes })}
      </Text>
      {tooSoon && <Notice tone="warning" title={t('account.codeNotResent')} />}
      <FormTextEntry
        control={form.control}
        name="code"
        label={t('account.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SwitchRow label={t('account.thenSetPassword')} value={wantsPassword} onChange={setWantsPassword} />
      {failureNotice}
      <Button label={t('common.signIn')} busy={sending} onPress={submit} />
      <View>
        <ResendButton key={at} askedAt={at} onPress={resend} />
        <Button look="text" label={t('account.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
