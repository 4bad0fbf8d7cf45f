import { fireEvent, screen } from 'expo-router/testing-library';

import { answer, calls, neverAnswers, refusal } from '@/testing/fake-api';
import { aPlace, serveDirectory } from '@/testing/fake-directory';
import { standAt } from '@/testing/fake-location';
import { OWNER, passTime, renderApp } from '@/testing/render-app';

const clinic = aPlace('Corner Clinic');

const reports = () => calls.filter(({ route }) => route === 'POST /v1/reports').map(({ body }) => body);
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

beforeEach(() => serveDirectory([clinic]));

it('sends only the chosen kind of mistake, and keeps it through a timeout, a refusal and Back', async () => {
  await renderApp(`/providers/${clinic.id}`, { user: OWNER });
  await press('Report a mistake');
  await press('Send report');
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  type('The right hours', '9-5');
  await press('Phone number', 'radio');
  type('The right phone number', '02 123 4567');

  answer('POST /v1/reports', neverAnswers);
  await press('Send report');
  await passTime(8000);
  answer('POST /v1/reports', refusal('RATE_LIMITED'));
  await press("Couldn't load, tap to retry");
  expect(screen.getByText(/Try again tomorrow/)).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  answer('POST /v1/reports', undefined);
  await press('Send report');

  expect(reports()).toEqual(
    Array(3).fill({ kind: 'phone', providerId: clinic.id, phone: '02 123 4567', note: '' }),
  );
  expect(screen).toHavePathname(`/providers/${clinic.id}`);
});

it('reports a missing place where the owner stands, if that is in Thailand', async () => {
  answer('POST /v1/reports', undefined);
  standAt({ lat: 51.5, lng: 0 });
  await renderApp('/reports/missing', { user: OWNER });
  await press('I am there now');
  expect(screen.getByText('Choose a spot in Thailand.')).toBeOnTheScreen();
  standAt({ lat: 18.79, lng: 98.98 });
  await press('I am there now');
  type('Name of the place', 'ร้านใหม่');
  await press('Send report');
  expect(screen.getByText('Choose at least one')).toBeOnTheScreen();
  await press('Animal hospital', 'checkbox');
  await press('Send report');
  expect(reports()).toMatchObject([
    { kind: 'missing', name: 'ร้านใหม่', categories: ['hospital'], lat: 18.79, lng: 98.98 },
  ]);
});
