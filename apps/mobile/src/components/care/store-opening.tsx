import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailurePanel, LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { refreshCare, useCare } from '@/stores/care-store';

/** Shown until the store is known to hold all of the user's records. */
export function StoreOpening(): ReactElement {
  const { t } = useTranslation();
  const { phase, syncFailure } = useCare();
  if (phase === 'newer') return <StatePanel icon="warning" tone="warning" title={t('careItems.updateApp')} />;
  if (phase === 'unreadable' || syncFailure)
    return <FailurePanel failure={syncFailure} onRetry={refreshCare} />;
  return <LoadingPanel />;
}
