import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/controls/page';
import { StatePanel } from '@/components/controls/state-panel';

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <StatePanel
        icon="warning"
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Page>
  );
}
