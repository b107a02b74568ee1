import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { createForum, createThread } from '@/test/support/fixtures/forums';

test('a guest who taps the forum composer gets the sign-in prompt', async () => {
  await createForum({ title: 'Hymns and rites' });
  await createThread({ title: 'Learning the Midnight Praises' });
  await launchApp('/community');
  await pressControl(/Forums/);
  await pressControl(/Hymns and rites/);
  await pressControl(/Learning the Midnight Praises/);

  await pressControl('Write a reply');

  expect(await screen.findByRole('heading', { name: 'Sign in to continue' })).toBeOnTheScreen();
});
