import { fireEvent, screen } from 'expo-router/testing-library';

import { useCare } from '@/stores/care-store';
import { setOnline } from '@/testing/fake-network';
import { OWNER, passTime, renderApp } from '@/testing/render-app';

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime();
}

it('adds a pet of estimated age offline, and never calls an unsynced home empty', async () => {
  setOnline(false);
  await renderApp('/home', { user: OWNER });
  await passTime();
  expect(screen.queryByText('Add your first pet')).toBeNull();

  await press('Add pet');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mali');
  fireEvent.press(screen.getByRole('switch', { name: 'I only know the rough age' }));
  await press('Save');
  expect(screen.getByText('Enter the years, the months or both')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Years'), '๓');
  await press('Save');
  await press('Make schedule');
  expect(screen.getByText('Dog · about 3 yr')).toBeOnTheScreen();
  expect(screen.getByText('Due soon')).toBeOnTheScreen();
  expect(useCare.getState().pets).toMatchObject([{ name: 'Mali', birthEstimated: true }]);
});
