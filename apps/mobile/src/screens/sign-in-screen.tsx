import { Redirect, router, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeStep } from '@/components/account/code-step';
import { CredentialsStep } from '@/components/account/credentials-step';
import { NewPasswordStep } from '@/components/account/new-password-step';
import type { CodeRequest } from '@/components/account/request-code';
import { TabHeader } from '@/components/controls/headers';
import { IconButton } from '@/components/controls/icon-button';
import { Page } from '@/components/controls/page';
import { SPACE } from '@/design/metrics';
import { goBack } from '@/navigation/go-back';
import { isHoldingAction, takeHeldAction } from '@/stores/pending-action-store';
import { useSession } from '@/stores/session-store';

type Step =
  | { name: 'signIn' | 'signUp'; email: string }
  | { name: 'code'; request: CodeRequest; forgotPassword: boolean }
  | { name: 'newPassword'; passwordRetired: boolean };

const TITLES = {
  signIn: 'common.signIn',
  signUp: 'account.signUp',
  code: 'account.codeTitle',
  newPassword: 'account.newPasswordTitle',
} as const;

const isSignedIn = (): boolean => !!useSession.getState().user;

/** However the modal is closed, the held action runs if the user is now signed in, and is otherwise forgotten. */
function settleHeldAction(): void {
  const action = takeHeldAction();
  if (isSignedIn()) action?.();
}

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wasSignedIn] = useState(isSignedIn);
  const [step, setStep] = useState<Step>({ name: 'signIn', email: '' });

  useEffect(() => settleHeldAction, []);

  function close(): void {
    // A slow answer can arrive after the user has left.
    if (!navigation.isFocused()) return;
    if (isSignedIn() && !isHoldingAction()) router.dismissTo('/home');
    else goBack();
  }

  function content(): ReactElement {
    switch (step.name) {
      case 'code':
        return (
          <CodeStep
            firstRequest={step.request}
            forgotPassword={step.forgotPassword}
            onChangeEmail={() => setStep({ name: 'signIn', email: step.request.email })}
            onSignedIn={({ wantsPassword, passwordRetired }) =>
              wantsPassword || passwordRetired ? setStep({ name: 'newPassword', passwordRetired }) : close()
            }
          />
        );
      case 'newPassword':
        return <NewPasswordStep passwordRetired={step.passwordRetired} onDone={close} />;
      default:
        return (
          <CredentialsStep
            isNew={step.name === 'signUp'}
            email={step.email}
            onSwitch={() => setStep({ ...step, name: step.name === 'signUp' ? 'signIn' : 'signUp' })}
            onCodeRequested={(request, forgotPassword) => setStep({ name: 'code', request, forgotPassword })}
            onSignedIn={close}
          />
        );
    }
  }

  if (wasSignedIn) return <Redirect href="/home" />;
  return (
    <Page
      header={
        <TabHeader
          title={t(TITLES[step.name])}
          trailing={
            <IconButton icon="close" look="outline" color="text" label={t('common.close')} onPress={close} />
          }
        />
      }
    >
      <View style={styles.form}>{content()}</View>
    </Page>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.lg } });
