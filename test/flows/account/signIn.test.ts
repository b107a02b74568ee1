import { screen } from '@testing-library/react-native';

import { launchApp } from '@/test/support/app';
import { createMember } from '@/test/support/backend';
import { submitSignIn } from '@/test/support/fixtures/account';

test('signing in closes the sign-in screen', async () => {
  const member = await createMember();
  await launchApp('/account/sign-in');

  await submitSignIn(member);

  expect(await screen.findByRole('tab', { name: 'Daily' })).toBeOnTheScreen();
});
