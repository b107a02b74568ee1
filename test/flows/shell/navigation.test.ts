import { act, screen } from '@testing-library/react-native';

import * as savedLibraryModule from '@/components/saved/SavedLibrary';
import { launchApp, pressControl } from '@/test/support/app';
import { pressAndroidBack } from '@/test/support/fakes/backHandler';

test.each(['Listen', 'Watch', 'Learn', 'Community'])(
  'the %s tab opens its screen',
  async (name) => {
    await launchApp();

    await pressControl(name, 'tab');

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('an unknown link leads back to Daily', async () => {
  await launchApp('/no-such-page');

  await pressControl('Go to Daily');

  expect(await screen.findByRole('tab', { name: 'Daily' })).toBeSelected();
});

test("Android's back button closes a sheet and stays on the screen", async () => {
  await launchApp('/listen?segment=sermons');
  await pressControl('Speaker');
  await screen.findByRole('heading', { name: 'Speaker' });

  act(pressAndroidBack);

  expect(screen.queryByRole('heading', { name: 'Speaker' })).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Sermons' })).toBeSelected();
});

test('a tab that fails to render leaves the other tabs working', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(savedLibraryModule, 'SavedLibrary').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await launchApp('/listen?segment=saved');
  await screen.findByText("This screen couldn't open");
  consoleError.mockRestore();

  await pressControl('Watch', 'tab');

  expect(await screen.findByRole('heading', { name: 'Watch' })).toBeOnTheScreen();
});
