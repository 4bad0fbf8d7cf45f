import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import type { Headline, InboxPage } from '@petcare/domain/inbox/message';
import { create } from 'zustand';

import { onReconnect, onReturnToApp } from '@/services/app-events';
import { fetchInboxPage, sendReadMark } from '@/services/inbox-api';
import { localPushGateway } from '@/services/push-gateway';

import { onSessionEvent, useSession } from './session-store';
import { useTabBadges } from './tab-badge-store';

const CHECK_EVERY_MS = 5 * MINUTE_MS;

interface InboxState {
  /** Every page loaded so far, joined. */
  loaded?: Pick<InboxPage, 'items' | 'nextCursor'>;
  refreshFailure?: unknown;
  olderFailure?: unknown;
}

export const useInbox = create<InboxState>(() => ({}));

/** Rises with each event that makes an unanswered refresh out of date. */
let generation = 0;

const showUnread = (unread: number): void => useTabBadges.setState({ inbox: unread });

/** Keeps the older pages that follow on from a new first page, so that a refresh does not shorten the list. */
function withFirstPage(loaded: InboxState['loaded'], page: InboxPage): InboxState['loaded'] {
  const joint = loaded?.items.findIndex(({ id }) => id === page.items.at(-1)?.id) ?? -1;
  const older = loaded && page.nextCursor && joint >= 0 ? loaded.items.slice(joint + 1) : [];
  return older.length > 0 ? { items: joined(page.items, older), nextCursor: loaded!.nextCursor } : page;
}

function joined(newer: Headline[], older: Headline[]): Headline[] {
  const seen = new Set(newer.map(({ id }) => id));
  return [...newer, ...older.filter(({ id }) => !seen.has(id))];
}

export async function refreshInbox(): Promise<void> {
  if (!useSession.getState().user) return;
  const mine = ++generation;
  try {
    const page = await fetchInboxPage();
    if (mine !== generation) return;
    const { loaded } = useInbox.getState();
    useInbox.setState({ loaded: withFirstPage(loaded, page) }, true);
    showUnread(page.unread);
    if (!loaded) return;
    const newestSeen = loaded.items[0]?.publishedAt ?? '';
    void localPushGateway.replay(
      page.items.filter(({ read, publishedAt }) => !read && publishedAt > newestSeen),
    );
  } catch (refreshFailure) {
    if (mine === generation) useInbox.setState({ refreshFailure });
  }
}

export async function loadOlderMessages(): Promise<void> {
  const cursor = useInbox.getState().loaded?.nextCursor;
  if (!cursor) return;
  useInbox.setState({ olderFailure: undefined });
  const update = (change: (items: Headline[]) => InboxState): void =>
    useInbox.setState(({ loaded }) => (loaded?.nextCursor === cursor ? change(loaded.items) : {}));
  await fetchInboxPage(cursor).then(
    (page) => update((items) => ({ loaded: { ...page, items: joined(items, page.items) } })),
    (olderFailure: unknown) => update(() => ({ olderFailure })),
  );
}

/** If the call fails the message stays unread, and opening it again sends the mark again. */
export async function markRead(id: string): Promise<void> {
  const reply = await sendReadMark(id).catch(() => undefined);
  if (!reply) return;
  showUnread(reply.unread);
  const { loaded } = useInbox.getState();
  if (!loaded) return refreshInbox();
  generation++;
  const items = loaded.items.map((item) => (item.id === id ? { ...item, read: true } : item));
  useInbox.setState({ loaded: { ...loaded, items } });
}

/** Keeps the tab's badge current for as long as the app is open. */
export function watchInbox(): () => void {
  const timer = setInterval(refreshInbox, CHECK_EVERY_MS);
  const stops = [
    onReturnToApp(refreshInbox),
    onReconnect(refreshInbox),
    onSessionEvent(({ type }) => {
      if (type === 'signing-out') return;
      generation++;
      useInbox.setState({}, true);
      showUnread(0);
      void refreshInbox();
    }),
  ];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
