import { screen } from '@testing-library/react-native';

import { launchApp } from '@/test/support/app';
import { setDeviceClock } from '@/test/support/clock';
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
