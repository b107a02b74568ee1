import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { createMember, readDocument } from '@/test/support/backend';

test('confirming account deletion signs the member out and sets deletionRequestedAt', async () => {
  const member = await createMember();
  const { auth } = await launchApp('/account', { account: member });

  await pressControl('Delete my account');
  await pressControl('Delete permanently');

  expect(await screen.findByText('Your account is closed and will be erased.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(auth.currentUser).toBeNull();
  expect(await readDocument(`users/${member.id}`)).toHaveProperty('deletionRequestedAt');
});
