import type { ParseKeys } from 'i18next';

import type { IconName } from '@/design/icon-symbols';

/** In the order shown. `route` is the file's name in `app/(tabs)`. */
export const TAB_LIST = [
  { route: 'index', title: 'common.tabs.map', icon: 'map' },
  { route: 'home', title: 'common.tabs.home', icon: 'home' },
  { route: 'gifts', title: 'common.tabs.gifts', icon: 'gift' },
  { route: 'inbox', title: 'common.tabs.inbox', icon: 'inbox' },
  { route: 'profile', title: 'common.tabs.profile', icon: 'profile' },
] as const satisfies { route: string; title: ParseKeys; icon: IconName }[];
