import { screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/colors';
import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { storedTexts } from '@/test/support/fakes/asyncStorage';

test('the first launch follows an Arabic device', async () => {
  await launchApp('/settings', { language: 'ar' });

  expect(screen.getByText('الإعدادات')).toBeOnTheScreen();
});

test('the first launch is in English on a device in a third language', async () => {
  await launchApp('/settings', { language: 'fr' });

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('the language chosen in the header survives a restart', async () => {
  await launchApp('/community');
  await pressControl('عربي');

  await restartApp('/settings');

  expect(screen.getByText('الإعدادات')).toBeOnTheScreen();
});

test('choosing the dark appearance recolours the screen', async () => {
  await launchApp('/settings');

  await pressControl('Dark', 'tab');

  expect(screen.getByText('Settings')).toHaveStyle({ color: THEMES.dark.colors.text });
});

test('the largest reading size enlarges reading text', async () => {
  await launchApp('/settings');

  await pressControl('Largest', 'tab');

  expect(screen.getByText(/a lamp to my feet/)).toHaveStyle({ fontSize: 27 });
});

test('corrupt preferences give the defaults', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  storedTexts.set('store:preferences', '{"version":1,"val');

  await launchApp('/settings');

  expect(screen.getByRole('tab', { name: 'Automatic' })).toBeSelected();
});
