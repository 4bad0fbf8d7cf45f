import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/controls/icon';
import { SPACE } from '@/design/metrics';
import { TYPE } from '@/design/typography';
import { usePalette } from '@/design/use-palette';
import { useTabBadges } from '@/stores/tab-badge-store';

import { TAB_LIST } from './tab-list';

const BAR_HEIGHT = 64;
const MAX_BADGE = 99;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const badges = useTabBadges();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // Five labels cannot grow in one row; iOS enlarges a tab on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.brand,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { backgroundColor: palette.error, color: palette.card }],
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: SPACE.xs },
      }}
    >
      {TAB_LIST.map(({ route, title, icon }) => {
        const total = badges[route] ?? 0;
        return (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: t(title),
              tabBarAccessibilityLabel: total ? t('common.tabWithBadge', { tab: t(title), total }) : t(title),
              tabBarBadge: total > MAX_BADGE ? `${MAX_BADGE}+` : total || undefined,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={24} color={focused ? 'brand' : 'textSecondary'} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { ...TYPE.caption, fontWeight: 'normal' },
  badge: { fontFamily: TYPE.caption.fontFamily, fontSize: TYPE.caption.fontSize },
});
