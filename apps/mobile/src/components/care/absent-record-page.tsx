import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { BackHeader } from '@/components/controls/headers';
import { Page } from '@/components/controls/page';
import { FailurePanel, LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { refreshCare, useCare } from '@/stores/care-store';

function Reason(): ReactElement {
  const { t } = useTranslation();
  const { phase, known, syncing, syncFailure } = useCare();
  if (phase === 'newer') return <StatePanel icon="warning" tone="warning" title={t('careItems.updateApp')} />;
  if (phase === 'unreadable' || (!known && syncFailure))
    return <FailurePanel failure={syncFailure} onRetry={refreshCare} />;
  if (!known || syncing) return <LoadingPanel />;
  return (
    <StatePanel
      icon="pet"
      title={t('careItems.goneTitle')}
      message={t('careItems.goneMessage')}
      action={{ label: t('careItems.goHome'), onPress: () => router.dismissTo('/home') }}
    />
  );
}

/** Stands in for a pet or an item that is not in the store, and says why. */
export function AbsentRecordPage({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={<BackHeader title={title} parent="/home" />}>
      <SignedInOnly icon="pet" title={t('careItems.guestTitle')} message={t('careItems.guestMessage')}>
        <Reason />
      </SignedInOnly>
    </Page>
  );
}
