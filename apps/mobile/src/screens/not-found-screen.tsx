import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/controls/page';
import { StatePanel } from '@/components/controls/state-panel';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <StatePanel
        icon="search"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToMap'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
