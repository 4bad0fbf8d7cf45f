import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/controls/headers';
import { LanguageSwitch } from '@/components/controls/language-switch';
import { Page } from '@/components/controls/page';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page inTab header={<TabHeader title={t('common.tabs.profile')} />}>
      <LanguageSwitch />
    </Page>
  );
}
