import { emailSchema, signInSchema, signUpSchema } from '@petcare/domain/accounts/credentials';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { IconDisc } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import { FormTextEntry } from '@/components/controls/text-entry';
import { SPACE } from '@/design/metrics';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { currentLanguage } from '@/i18n/i18n';
import { accountsApi } from '@/services/accounts-api';
import { isRefusal } from '@/services/http-client';
import { beginSession } from '@/stores/session-store';

import { PasswordEntry } from './password-entry';
import { requestCode, type CodeRequest } from './request-code';
import { useSend } from './use-send';

interface Props {
  isNew: boolean;
  email: string;
  onSwitch: () => void;
  onCodeRequested: (request: CodeRequest, forgotPassword: boolean) => void;
  onSignedIn: () => void;
}

export function CredentialsStep({
  isNew,
  email,
  onSwitch,
  onCodeRequested,
  onSignedIn,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(isNew ? signUpSchema : signInSchema, { email, password: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const { send, failureNotice, forgetFailure } = useSend((failure, message) => {
    const field = isRefusal(failure, 'EMAIL_TAKEN')
      ? 'email'
      : isRefusal(failure, 'WRONG_PASSWORD') && 'password';
    if (field) form.setError(field, { message }, { shouldFocus: true });
    return !!field;
  });

  const submit = (): Promise<void> =>
    send(
      form.handleSubmit(async (credentials) => {
        await beginSession(
          await (isNew
            ? accountsApi.signUp(credentials, currentLanguage())
            : accountsApi.signIn(credentials)),
        );
        onSignedIn();
      }),
    );

  const askForCode = (forgotPassword: boolean): Promise<void> =>
    send(async () => {
      form.clearErrors();
      if (await form.trigger('email', { shouldFocus: true }))
        onCodeRequested(await requestCode(emailSchema.parse(form.getValues('email'))), forgotPassword);
    });

  return (
    <>
      <View style={styles.pitch}>
        <IconDisc name="pet" />
        <Text variant="secondary" style={styles.pitchWords}>
          {t('account.pitch')}
        </Text>
      </View>
      <FormTextEntry
        control={form.control}
        name="email"
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordEntry
          control={form.control}
          name="password"
          label={t('account.password')}
          isNew={isNew}
          onSubmit={submit}
        />
        {!isNew && (
          <Button
            look="text"
            label={t('account.forgotPassword')}
            onPress={() => askForCode(true)}
            style={styles.forgot}
          />
        )}
      </View>
      {failureNotice}
      <Button label={t(isNew ? 'account.signUp' : 'common.signIn')} busy={isSubmitting} onPress={submit} />
      <Button look="outline" icon="mail" label={t('account.sendCode')} onPress={() => askForCode(false)} />
      <View style={styles.switch}>
        <Text variant="secondary">{t(isNew ? 'account.haveAccount' : 'account.noAccount')}</Text>
        <Button
          look="text"
          label={t(isNew ? 'common.signIn' : 'account.signUp')}
          onPress={() => {
            form.clearErrors();
            forgetFailure();
            onSwitch();
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pitch: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  pitchWords: { flex: 1 },
  forgot: { alignSelf: 'flex-end', marginBottom: -SPACE.sm },
  switch: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
