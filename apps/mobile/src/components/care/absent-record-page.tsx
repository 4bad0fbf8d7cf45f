import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { BackHeader } from '@/components/controls/headers';
import { Page } from '@/components/controls/page';
import { StatePanel } from '@/components/controls/state-panel';
import { useCare } from '@/stores/care-store';

import { StoreOpening } from './store-opening';

function Reason(): ReactElement {
  const { t } = useTranslation();
  const { known, syncing } = useCare();
  if (!known || syncing) return <StoreOpening />;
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
