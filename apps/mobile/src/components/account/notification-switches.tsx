import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/controls/card';
import { SwitchRow } from '@/components/controls/switch-row';
import { Text } from '@/components/controls/text';
import { setPreferences } from '@/stores/account-actions';
import { showToast } from '@/stores/toast-store';

export function NotificationSwitches({ newsOptIn }: { newsOptIn: boolean }): ReactElement {
  const { t } = useTranslation();
  // The switch moves at once, and moves back if the server cannot be told.
  const [unsaved, setUnsaved] = useState<{ newsOptIn: boolean }>();

  async function saveNews(wanted: boolean): Promise<void> {
    const change = { newsOptIn: wanted };
    setUnsaved(change);
    await setPreferences(change).catch(() => showToast(t('profile.notSaved')));
    setUnsaved((latest) => (latest === change ? undefined : latest));
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" color="textSecondary">
        {t('profile.notifications')}
      </Text>
      <SwitchRow
        icon="news"
        label={t('profile.news')}
        detail={t('profile.newsDetail')}
        value={unsaved?.newsOptIn ?? newsOptIn}
        onChange={saveNews}
      />
    </Card>
  );
}
