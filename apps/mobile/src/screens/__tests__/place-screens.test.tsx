import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { answer, calls, neverAnswers } from '@/testing/fake-api';
import { aPlace, serveDirectory } from '@/testing/fake-directory';
import { phoneLocation, standAt } from '@/testing/fake-location';
import { setOnline } from '@/testing/fake-network';
import { passTime, renderApp } from '@/testing/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => {}),
}));

const CHIANG_MAI = { lat: 18.7883, lng: 98.9853 };
const GIFT_ID = '7b0c6a52-3f1e-4c58-9d27-5a8e1f4b6c90';

const night = aPlace('Night Hospital', {
  nameTh: 'โรงพยาบาลสัตว์ราตรี',
  categories: ['hospital', 'emergency', 'blood'],
  lat: 13.8,
  open: '24/7',
  phone: '+6621234567',
});
const day = aPlace('Day Clinic', { lat: 13.76, open: 'Mo-Fr 09:00-12:00,13:00-18:00' });
const unknown = aPlace('Quiet Clinic', { lat: 13.77, district: 'ดุสิต', districtGuessed: true });
const shop = aPlace('All Night Shop', { categories: ['shop'], open: '24/7' });
const north = aPlace('Northern Vet', CHIANG_MAI);

async function open(address: string, time = '2027-01-06T02:00') {
  jest.useFakeTimers({ now: Date.parse(`${time}+07:00`) });
  await renderApp(address);
  await passTime();
}

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

const listed = () =>
  screen
    .queryAllByTestId(/place-row|hospital-card/)
    .map((row) => within(row).getAllByText(/./)[0].props.children);

beforeEach(() => serveDirectory([night, day, unknown, shop, north], { giftPlaces: [north] }));

test('without a map the list shows, filters, and keeps its filters in the route', async () => {
  await open('/');
  expect(screen.getByText(/built without a map/)).toBeOnTheScreen();
  expect(screen.getByText('Location is off · From central Bangkok')).toBeOnTheScreen();
  expect(phoneLocation.timesAsked).toBe(1);
  expect(listed()).toEqual(['All Night Shop', 'Day Clinic', 'Quiet Clinic', 'Night Hospital']);
  expect(screen.getByText(/near Dusit/)).toBeOnTheScreen();

  await press('checkbox', 'Animal hospital');
  await press('checkbox', 'Open now');
  expect(listed()).toEqual(['Night Hospital', 'Quiet Clinic']);
  expect(screen.getByText('1 place · 1 to call and check')).toBeOnTheScreen();
  expect(screen).toHavePathnameWithParams('/?categories=hospital&open=now');
});

test('a gift filter ignores the radius, and its chip removes it', async () => {
  await open(`/?giftId=${GIFT_ID}`);
  expect(listed()).toEqual(['Northern Vet']);
  await press('button', /Accepts this gift/);
  expect(listed()).toHaveLength(4);
});

test('an unanswered load is not shown as no places, and can be retried after 8 s', async () => {
  answer('GET /v1/providers', neverAnswers);
  await open('/');
  await passTime(7900);
  expect(screen.getByText('Finding places…')).toBeOnTheScreen();
  await passTime(100);
  expect(screen.queryByText('No places found')).toBeNull();
  serveDirectory([day]);
  await press('button', "Couldn't load, tap to retry");
  expect(listed()).toEqual(['Day Clinic']);
});

test('the offline banner gives the date, and goes when the connection is back', async () => {
  await open('/');
  act(() => setOnline(false));
  await press('checkbox', 'Pet shop');
  expect(screen.getByText('Offline – showing saved places')).toBeOnTheScreen();
  expect(screen.getByText(/^Saved 6 Jan 2027/)).toBeOnTheScreen();
  expect(listed()).toEqual(['All Night Shop']);
  act(() => setOnline(true));
  await passTime();
  expect(screen.queryByText('Offline – showing saved places')).toBeNull();
});

test('outside Thailand the places are around Bangkok, and the position is not sent', async () => {
  standAt({ lat: 40.71, lng: -74 });
  await open('/');
  expect(screen.getByText("You're outside Thailand · From central Bangkok")).toBeOnTheScreen();
  expect(calls.filter(({ query }) => query.lat?.startsWith('40'))).toEqual([]);
});

test('a position that comes after the timeout is still taken', async () => {
  let arrive;
  standAt(new Promise((resolve) => (arrive = resolve)));
  await open('/');
  await passTime(8000);
  expect(screen.getByText("Couldn't find you · From central Bangkok")).toBeOnTheScreen();
  arrive(CHIANG_MAI);
  await passTime();
  await passTime();
  expect(screen.getByText('From your location')).toBeOnTheScreen();
  expect(listed()).toEqual(['Northern Vet']);
});

test('two taps dial the nearest open hospital, and a 24-hour shop is not offered', async () => {
  await open('/');
  await press('button', 'Emergency');
  expect(listed()).toEqual(['Night Hospital', 'Quiet Clinic', 'Northern Vet']);
  await press('button', 'Call Night Hospital');
  expect(openURL).toHaveBeenLastCalledWith('tel:+6621234567');
  expect(screen.queryByRole('button', { name: 'Call Quiet Clinic' })).toBeNull();
});

test('the nearest hospital with a phone is shown even behind several without', async () => {
  serveDirectory([
    ...[1, 2, 3, 4].map((step) => aPlace(`Vet ${step}`, { open: '24/7', lat: 13.76 + step / 1000 })),
    night,
  ]);
  await open('/emergency');
  expect(listed()).toEqual(['Vet 1', 'Vet 2', 'Vet 3', 'Night Hospital']);
  await press('button', /^Show more/);
  expect(listed()).toHaveLength(5);
});

test('with location off, the emergency list is measured from a chosen district', async () => {
  await open('/emergency');
  await press('button', /choose your district/);
  fireEvent.changeText(screen.getByLabelText('District or province'), 'เมืองเชียงใหม่');
  await press('button', /Mueang Chiang Mai/);
  expect(listed()).toEqual(['Night Hospital', 'Northern Vet', 'Quiet Clinic']);
  expect(screen.getByText(/A hospital with unknown hours is .* away/)).toBeOnTheScreen();
});

test('a page shows both names and the emergency services, and hands over coordinates and a bare link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open(`/providers/${night.id}`);
  for (const text of [
    'โรงพยาบาลสัตว์ราตรี',
    'Emergency services',
    'Blood transfusion',
    '24 hours',
    '02 123 4567',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await press('button', 'Directions to Night Hospital');
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=13.8,100.5018'
      : 'geo:13.8,100.5018?q=13.8,100.5018',
  );
  await press('button', 'Share this place');
  expect(share.mock.lastCall[0].message).toMatch(
    new RegExp(`^Night Hospital\nhttp://[^/]+/providers/${night.id}$`),
  );
});

test('a page shows the week, with today as it really is, coming exceptions and the source', async () => {
  const specialHours = [
    { date: '2027-01-01', ranges: [] },
    { date: '2027-01-06', ranges: [{ open: '10:00', close: '11:00' }] },
    { date: '2027-04-13', ranges: [] },
  ];
  serveDirectory([{ ...day, specialHours, checkedOn: '2026-12-01', source: 'OpenStreetMap' }]);
  await open(`/providers/${day.id}`);
  expect(screen.getAllByTestId('hours-today')[0]).toHaveTextContent('Wednesday · Today10:00–11:00');
  const days = screen.getAllByTestId('hours-day');
  expect(days).toHaveLength(7);
  expect(days[0]).toHaveTextContent('Monday09:00–12:00 13:00–18:00');
  expect(days[6]).toHaveTextContent('Tue 13 Apr 2027Closed');
  expect(screen.getByText('Last checked 1 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '© OpenStreetMap contributors, ODbL' })).toBeOnTheScreen();
});

test('a sample says that it is fictional instead of dialling, and unread hours show as written', async () => {
  serveDirectory([{ ...unknown, sample: true, hoursText: 'แล้วแต่หมอ' }]);
  jest.mocked(openURL).mockClear();
  await open(`/providers/${unknown.id}`);
  expect(screen.getByText('แล้วแต่หมอ')).toBeOnTheScreen();
  await press('button', 'Call Quiet Clinic');
  expect(screen.getByRole('heading', { name: 'This place is fictional' })).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('a link with no real id asks the server nothing', async () => {
  await open('/providers/..%2Fme');
  expect(screen.getByText('This place is no longer listed')).toBeOnTheScreen();
  expect(calls).toEqual([]);
});
