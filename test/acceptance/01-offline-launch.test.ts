import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { setDeviceClock } from '@/test/support/clock';
import { pickDateTime } from '@/test/support/fakes/dateTimePicker';
import { goOffline } from '@/test/support/network';

beforeEach(async () => {
  setDeviceClock('2021-02-19T10:00:00Z');
  goOffline();
  await launchApp();
});

test('a fresh install without a network shows "Offline" on the Daily tab', async () => {
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Readings not saved yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Daily' })).toBeSelected();
});

test('a fresh install without a network shows the Coptic date, fast, tune and next feast', () => {
  for (const text of ['12 Amshir', 'Friday fast', 'Annual tune', 'Jonah’s Fast']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a fresh install without a network shows the feast of a picked day', async () => {
  await pressControl('12 Amshir');

  await pickDateTime('2028-01-07');

  expect(await screen.findByText('28 Kiahk')).toBeOnTheScreen();
  expect(screen.getByText('Feast of the Nativity')).toBeOnTheScreen();
});
