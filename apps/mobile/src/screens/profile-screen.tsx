import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeaveButtons } from '@/components/account/leave-buttons';
import { LocationRow } from '@/components/account/location-row';
import { NotificationSwitches } from '@/components/account/notification-switches';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { TabHeader } from '@/components/controls/headers';
import { LanguageSwitch } from '@/components/controls/language-switch';
import { ListRow } from '@/components/controls/list-row';
import { Page } from '@/components/controls/page';
import { SPACE } from '@/design/metrics';
import { useSession } from '@/stores/session-store';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, expired } = useSession();
  return (
    <Page inTab header={<TabHeader title={t('common.tabs.profile')} subtitle={user?.email} />}>
      <View style={styles.cards}>
        {!user && (
          <Card>
            <ListRow
              icon="profile"
              label={t('profile.guest')}
              detail={t(expired ? 'account.expired' : 'account.pitch')}
            />
            <Button label={t('common.signIn')} onPress={() => router.navigate('/sign-in')} />
          </Card>
        )}
        <Card>
          <LanguageSwitch />
        </Card>
        {user && <NotificationSwitches newsOptIn={user.newsOptIn} />}
        <Card>
          <LocationRow />
          <ListRow icon="info" label={t('profile.credits')} onPress={() => router.navigate('/credits')} />
        </Card>
      </View>
      {user && <LeaveButtons />}
    </Page>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md } });
