import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/controls/card';
import { ListRow } from '@/components/controls/list-row';
import { SwitchRow } from '@/components/controls/switch-row';
import { Text } from '@/components/controls/text';
import { setPreferences } from '@/stores/account-actions';
import {
  allowReminders,
  CAN_OPEN_SETTINGS,
  HAS_EXACT_ALARM_SETTING,
  openExactAlarmSetting,
  setRemindersEnabled,
  useReminders,
} from '@/stores/reminder-store';
import { showToast } from '@/stores/toast-store';

function CareReminderRows(): ReactElement {
  const { t } = useTranslation();
  const { enabled, access } = useReminders();
  const isBlocked = access === 'blocked';
  return (
    <>
      <SwitchRow
        icon="bell"
        label={t('profile.careReminders')}
        detail={t('profile.careRemindersDetail')}
        value={enabled}
        onChange={(wanted) => setRemindersEnabled(wanted).catch(() => showToast(t('profile.notSaved')))}
      />
      {enabled && access && access !== 'granted' && (
        <ListRow
          icon="bellOff"
          label={t('profile.notificationsOff')}
          detail={t(isBlocked ? 'profile.allowInSettings' : 'profile.tapToAllow')}
          onPress={isBlocked && !CAN_OPEN_SETTINGS ? undefined : allowReminders}
        />
      )}
      {enabled && HAS_EXACT_ALARM_SETTING && (
        <ListRow
          icon="clock"
          label={t('profile.exactAlarms')}
          detail={t('profile.exactAlarmsDetail')}
          onPress={openExactAlarmSetting}
        />
      )}
    </>
  );
}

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
      <CareReminderRows />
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
