import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import type { Headline } from '@petcare/domain/inbox/message';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { FONT } from '@/design/typography';
import { setPreferences, signOut } from '@/stores/account-actions';
import { useToasts } from '@/stores/toast-store';
import { answer, calls } from '@/testing/fake-api';
import { OWNER, passTime, renderApp } from '@/testing/render-app';

const headline = (day: number, read = false): Headline => ({
  id: `message-${day}`,
  kind: 'news',
  titleTh: '',
  titleEn: `News ${day}`,
  publishedAt: `2027-01-0${day}T00:00:00.000Z`,
  read,
  sample: false,
});

const serve = (...items: Headline[]) =>
  answer('GET /v1/messages', { items, nextCursor: null, unread: items.filter(({ read }) => !read).length });
const titles = () => screen.getAllByText(/^News \d/).map(({ children }) => children[0]);
const deviceCalls = () => calls.filter(({ route }) => route.endsWith('/device'));

it('shows unread messages in bold and on the tab, until they are opened', async () => {
  serve(headline(2), headline(1, true));
  answer('GET /v1/messages/message-2', { ...headline(2), bodyTh: 'เนื้อหา', bodyEn: '' });
  answer('PUT /v1/messages/message-2/read', () => {
    serve(headline(2, true), headline(1, true));
    return { unread: 0 };
  });
  await renderApp('/inbox', { user: OWNER });
  expect(screen.getByText('News 2')).toHaveStyle({ fontFamily: FONT.bold });
  expect(screen.getByText('News 1')).toHaveStyle({ fontFamily: FONT.regular });
  expect(screen.getByLabelText('Inbox, 1 new')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: /^Unread, News 2/ }));
  await passTime();
  expect(screen.getByText('เนื้อหา')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await passTime();
  expect(screen.getByText('News 2')).toHaveStyle({ fontFamily: FONT.regular });
  expect(screen.queryByLabelText(/^Inbox, \d/)).toBeNull();
});

it('keeps its rows when an older page fails, and its older pages through a refresh', async () => {
  let older: object | undefined;
  let newest = [headline(4), headline(3)];
  answer('GET /v1/messages', ({ query }) =>
    query.cursor
      ? (older ?? Promise.reject(new Error('lost')))
      : { items: newest, nextCursor: newest[1].id, unread: 4 },
  );
  await renderApp('/inbox', { user: OWNER });
  await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  expect(titles()).toEqual(['News 4', 'News 3']);

  older = { items: [headline(2), headline(1)], nextCursor: null, unread: 4 };
  fireEvent.press(screen.getByRole('button', { name: "Couldn't load, tap to retry" }));
  await passTime();
  newest = [headline(5), headline(4)];
  await passTime(5 * MINUTE_MS);
  expect(titles().sort()).toEqual(['News 1', 'News 2', 'News 3', 'News 4', 'News 5']);
});

it('registers the phone and announces new messages only while the news switch is on', async () => {
  let newsOptIn = false;
  answer('PATCH /v1/me', ({ body }) => ({ ...OWNER, newsOptIn: (newsOptIn = body.newsOptIn ?? newsOptIn) }));
  answer('PUT /v1/me/device', undefined);
  answer('DELETE /v1/me/device', undefined);
  async function announcedAfter(...items: Headline[]) {
    serve(...items);
    await passTime(5 * MINUTE_MS);
    return useToasts.getState().toasts.map(({ message }) => message);
  }
  async function setNews(on: boolean) {
    await act(() => setPreferences({ newsOptIn: on }));
    await passTime();
  }

  serve(headline(1));
  await renderApp('/profile', { user: OWNER });
  expect(await announcedAfter(headline(2), headline(1))).toEqual([]);
  expect(screen.getByLabelText('Inbox, 2 new')).toBeOnTheScreen();
  expect(deviceCalls()).toEqual([]);

  await setNews(true);
  expect(deviceCalls()).toMatchObject([
    { body: { platform: Platform.OS, token: expect.stringMatching(/^local-/) } },
  ]);
  expect(await announcedAfter(headline(3), headline(2), headline(1))).toEqual(['News 3']);

  await setNews(false);
  expect(await announcedAfter(headline(4), headline(3))).toEqual([]);
  await setNews(true);
  await act(signOut);
  await passTime();
  expect(deviceCalls().map(({ route, headers }) => [route.split(' ')[0], headers.authorization])).toEqual(
    ['PUT', 'DELETE', 'PUT', 'DELETE'].map((method) => [method, 'Bearer test-token']),
  );
  expect(screen.queryByLabelText(/^Inbox, \d/)).toBeNull();
});
