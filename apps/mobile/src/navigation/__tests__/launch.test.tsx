import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

test('opens in the language chosen last time', async () => {
  await AsyncStorage.setItem('language', 'th');
  await renderApp('/profile');
  expect(screen.getByRole('radio', { name: 'ไทย' })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'โปรไฟล์' })).toBeOnTheScreen();
});

test('an unknown address offers the map', async () => {
  await renderApp('/no-such-page');
  expect(screen.getByRole('button', { name: 'Go to the map' })).toBeOnTheScreen();
});
