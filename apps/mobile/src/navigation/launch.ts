import { Platform } from 'react-native';

import { loadFonts } from '@/design/load-fonts';
import { restoreLanguage } from '@/i18n/i18n';
import { keepAccountCurrent } from '@/stores/account-actions';
import { watchClaims } from '@/stores/claim-store';
import { watchInbox } from '@/stores/inbox-store';
import { restoreSession } from '@/stores/session-store';

import { watchNews } from './news-alerts';

/** Work that runs for as long as the app does. Each is started before the first session event, and returns its stop. */
export const BACKGROUND_TASKS: (() => () => void)[] = [
  keepAccountCurrent,
  watchClaims,
  watchInbox,
  watchNews,
];

/** Reads what the first screen needs. Nothing here waits for the network, and a failed read does not stop the app. */
export async function prepareFirstScreen(): Promise<void> {
  const fonts = loadFonts();
  // A phone has the fonts on disk; a browser swaps them in when they arrive.
  await Promise.allSettled([restoreLanguage().finally(restoreSession), Platform.OS !== 'web' && fonts]);
}
