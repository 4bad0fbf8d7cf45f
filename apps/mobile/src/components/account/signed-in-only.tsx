import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/controls/state-panel';
import type { IconName } from '@/design/icon-symbols';
import { withSignIn } from '@/navigation/with-sign-in';
import { useSession } from '@/stores/session-store';

interface Props {
  icon: IconName;
  /** Tell a guest what signing in gives them here. */
  title: string;
  message: string;
  children: ReactNode;
}

/** Shows its children to a signed-in user, afresh for each one, and an invitation to a guest. */
export function SignedInOnly({ children, message, ...invitation }: Props): ReactElement {
  const { t } = useTranslation();
  const userId = useSession((session) => session.user?.id);
  const expired = useSession((session) => session.expired);
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <StatePanel
      {...invitation}
      message={expired ? t('account.expired') : message}
      // Seeing this screen is the action to finish.
      action={{ label: t('common.signIn'), onPress: () => withSignIn(() => undefined) }}
    />
  );
}
