import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { care, useCare } from '@/stores/care-store';
import { setOnline } from '@/testing/fake-network';
import { OWNER, passTime, renderApp } from '@/testing/render-app';

import { PET_FIELDS } from '../../../../../backend/src/testing/care-records';

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime();
}

it('adds an item offline, keeps the form through a failed save, and undoes a delete', async () => {
  setOnline(false);
  await renderApp('/profile', { user: OWNER });
  await act(async () => router.push(`/pets/${await care.savePet({ ...PET_FIELDS, weightKg: 4.5 })}`));
  await passTime();
  expect(screen.getByText('4.5 kg')).toBeOnTheScreen();

  await press('Add care item');
  await press(/^Due date/);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, new Date(2030, 2, 15)));
  await press('Save');
  expect(useCare.getState().items).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Ear drops');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('The disk is full.'));
  await press('Save');
  expect(screen.getByText(/^Couldn't save on this device/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ear drops')).toBeOnTheScreen();

  await press('Save');
  await press('Ear drops, 15 Mar 2030, 09:00');
  await press('Delete');
  expect(screen.queryByText('Ear drops')).toBeNull();
  await press('Undo');
  expect(screen.getByText('Ear drops')).toBeOnTheScreen();
});
