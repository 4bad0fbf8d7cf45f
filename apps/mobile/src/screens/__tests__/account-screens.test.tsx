import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { withSignIn } from '@/navigation/with-sign-in';
import { care, useCare } from '@/stores/care-store';
import { onSessionEvent } from '@/stores/session-store';
import { answer, calls, neverAnswers, refusal } from '@/testing/fake-api';
import { phoneLocation } from '@/testing/fake-location';
import { setOnline } from '@/testing/fake-network';
import { phone } from '@/testing/fake-notifications';
import { secrets } from '@/testing/fake-secure-store';
import { OWNER, passTime, renderApp } from '@/testing/render-app';

const SESSION = { token: 'new-token', user: OWNER };

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const bodiesSentTo = (route: string) => calls.filter((call) => call.route === route).map(({ body }) => body);

async function submitPassword() {
  type('E-mail', ' Owner@example.com');
  type('Password', 'a long walk');
  await press('Sign in');
}

let events: string[];
onSessionEvent(({ type }) => events.push(type));
beforeEach(() => void (events = []));

describe('launch', () => {
  test('opens offline, still signed in, in the language chosen last time', async () => {
    await AsyncStorage.setItem('language', 'th');
    setOnline(false);
    await renderApp('/profile', { user: OWNER });
    expect(screen.getByRole('radio', { name: 'ไทย' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'ออกจากระบบ' })).toBeOnTheScreen();
  });

  test('an unreadable stored session opens as a guest', async () => {
    secrets.set('session.v1', '{"token');
    await renderApp('/profile');
    expect(screen.getByText('You are browsing as a guest')).toBeOnTheScreen();
  });

  test('a session that the server has ended says so, and is not a sign-out', async () => {
    answer('PATCH /v1/me', refusal('SIGN_IN_NEEDED'));
    await renderApp('/profile', { user: OWNER });
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
    expect(events).toEqual(['signed-in', 'expired']);
  });

  test('an unknown address offers the map', async () => {
    await renderApp('/no-such-page');
    expect(screen.getByRole('button', { name: 'Go to the map' })).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  test('shows each kind of failure inline, keeps the input, and then opens Home', async () => {
    const app = await renderApp('/sign-in');
    await press('Sign in');
    expect(screen.getAllByText('Fill this in')).toHaveLength(2);

    await submitPassword();
    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();

    answer('POST /v1/auth/sign-in', refusal('WRONG_PASSWORD'));
    await press('Sign in');
    expect(screen.getByRole('alert', { name: 'Wrong password' })).toBeOnTheScreen();

    answer('POST /v1/auth/sign-in', neverAnswers);
    await press('Sign in');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await passTime(8000);
    answer('POST /v1/auth/sign-in', SESSION);
    await press("Couldn't load, tap to retry");

    expect(bodiesSentTo('POST /v1/auth/sign-in')).toEqual(
      Array(4).fill({ email: OWNER.email, password: 'a long walk' }),
    );
    expect(app.getPathname()).toBe('/home');
    expect(secrets.get('session.v1')).toContain('new-token');
  });

  test("finishes a guest's action where they began it, but not one that they cancelled", async () => {
    answer('POST /v1/auth/sign-in', SESSION);
    const [cancelled, wanted] = [jest.fn(), jest.fn()];
    const app = await renderApp('/credits');
    await act(() => withSignIn(cancelled));
    await press('Close');
    await act(() => withSignIn(wanted));
    expect(wanted).not.toHaveBeenCalled();
    await submitPassword();
    expect([cancelled.mock.calls.length, wanted.mock.calls.length, app.getPathname()]).toEqual([
      0,
      1,
      '/credits',
    ]);
  });

  test('a code that retires the password says so and asks for a new one', async () => {
    answer('POST /v1/auth/send-code', undefined);
    answer('POST /v1/auth/sign-in-with-code', ({ body }) =>
      body.code === '012345' ? { ...SESSION, passwordRetired: true } : refusal('WRONG_CODE')(),
    );
    answer('PUT /v1/me/password', undefined);
    const app = await renderApp('/sign-in');
    type('E-mail', OWNER.email);
    await press('E-mail me a one-time code');
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
    await passTime(30_000);
    await press('Send a new code');
    expect(bodiesSentTo('POST /v1/auth/send-code')).toHaveLength(2);

    for (const [code, words] of [
      ['123', 'Enter the 6 digits from the e-mail'],
      ['999999', 'That code is wrong or has expired'],
      ['012345', 'Your old password no longer works'],
    ]) {
      type('One-time code', code);
      await press('Sign in');
      expect(screen.getByText(words)).toBeOnTheScreen();
    }
    type('New password', 'a longer walk');
    await press('Save password');
    expect(bodiesSentTo('PUT /v1/me/password')).toEqual([{ password: 'a longer walk' }]);
    expect(app.getPathname()).toBe('/home');
  });

  test('someone who asks again too soon can still enter the code that they have', async () => {
    answer('POST /v1/auth/send-code', refusal('RATE_LIMITED'));
    await renderApp('/sign-in');
    type('E-mail', OWNER.email);
    await press('Forgot password?');
    expect(screen.getByText(/No new code was sent/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Set a new password next' })).toBeChecked();
  });
});

describe('Profile', () => {
  test('saves the news switch and the language, and moves the switch back when it cannot', async () => {
    let account = OWNER;
    answer('PATCH /v1/me', ({ body }) => (account = { ...account, ...body }));
    await renderApp('/profile', { user: OWNER });
    await press(/News/, 'switch');
    setOnline(false);
    await press(/News/, 'switch');
    expect(screen.getByRole('switch', { name: /News/ })).toBeChecked();
    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();

    await press('ไทย', 'radio');
    act(() => setOnline(true));
    await passTime();
    expect(account).toMatchObject({ newsOptIn: true, language: 'th' });
  });

  test('shows the location permission and asks for it', async () => {
    phoneLocation.answer = 'granted';
    await renderApp('/profile');
    await press(/Not allowed yet/);
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('turning care reminders back on asks for permission', async () => {
    await renderApp('/profile', { user: OWNER });
    await press(/Care reminders/, 'switch');
    expect(screen.getByRole('switch', { name: /Care reminders/ })).not.toBeChecked();
    await press(/Care reminders/, 'switch');
    expect(phone.status).toBe('granted');
  });

  test('asks before signing out with unsent changes', async () => {
    await renderApp('/profile', { user: OWNER });
    await act(() => care.renameHome('Baan Mali'));
    await press('Sign out');
    expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
    await press('Stay signed in');
    expect([events, useCare.getState().home.name]).toEqual([['signed-in'], 'Baan Mali']);

    await press('Sign out');
    await press('Sign out anyway');
    expect(events).toContain('signed-out');
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(OWNER.id))).toEqual([]);
  });

  test('signs out without waiting for the server', async () => {
    answer('POST /v1/auth/sign-out', neverAnswers);
    await renderApp('/profile', { user: OWNER });
    await press('Sign out');
    expect(calls.find(({ route }) => route.endsWith('sign-out')).headers.authorization).toBe(
      'Bearer test-token',
    );
    expect([events, secrets.has('session.v1')]).toEqual([['signed-in', 'signing-out', 'signed-out'], false]);
  });

  test('deletes the account only after DELETE is typed and the server agrees', async () => {
    await renderApp('/profile', { user: OWNER });
    await press('Delete account');
    type('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    type('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
    expect(events).toEqual(['signed-in']);

    answer('DELETE /v1/me', undefined);
    await press('No connection, try again');
    expect(events).toEqual(['signed-in', 'deleted']);
    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('a deletion still clears the device when another call finds the token dead first', async () => {
    await renderApp('/profile', { user: OWNER });
    answer('PATCH /v1/me', refusal('SIGN_IN_NEEDED'));
    answer('DELETE /v1/me', () => new Promise((resolve) => setTimeout(resolve, 1000)));
    await press('Delete account');
    type('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
    act(() => setOnline(true));
    await passTime(1000);
    expect(events).toEqual(['signed-in', 'expired', 'deleted']);
  });
});
