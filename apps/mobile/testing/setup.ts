import 'react-native-gesture-handler/jestSetup';
import '@rnmapbox/maps/setup-jest';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/i18n/i18n';
import { setBearer } from '@/services/http-client';
import { useSavedPlaces } from '@/stores/saved-places-store';
import { useSession } from '@/stores/session-store';
import { useToasts } from '@/stores/toast-store';
import { useWhereabouts } from '@/stores/whereabouts-store';

import { resetFakeApi } from './fake-api';
import { resetLocation } from './fake-location';
import { resetNetwork } from './fake-network';
import { resetNotifications } from './fake-notifications';
import { secrets } from './fake-secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => jest.requireActual('./fake-secure-store'));
jest.mock('expo-location', () => jest.requireActual('./fake-location'));
jest.mock('expo-network', () => jest.requireActual('./fake-network'));
jest.mock('expo-notifications', () => jest.requireActual('./fake-notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// Nothing is laid out in a test, so the list is told that it has a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

beforeEach(async () => {
  resetFakeApi();
  resetLocation();
  resetNetwork();
  resetNotifications();
  secrets.clear();
  setBearer(undefined);
  useSession.setState(useSession.getInitialState());
  useToasts.setState(useToasts.getInitialState());
  useSavedPlaces.setState(useSavedPlaces.getInitialState(), true);
  useWhereabouts.setState(useWhereabouts.getInitialState(), true);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
