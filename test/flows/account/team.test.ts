import { screen } from '@testing-library/react-native';

import { grantEditor, revokeEditor } from '@/functions/src/account/editors';
import { launchApp, openRoute, pressControl, typeText } from '@/test/support/app';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';

async function openTeamScreen() {
  await launchApp('/editor/team', { account: await createEditor() });
}

async function submitGrant(email) {
  await pressControl('Add an editor');
  await typeText('E-mail', email);
  await pressControl('Make editor');
}

describe('the editor area', () => {
  test.each([
    ['a guest', async () => undefined],
    ['a member', createMember],
  ])('looks like an unknown link to %s', async (_description, createAccount) => {
    await launchApp('/editor/team', { account: await createAccount() });

    expect(await screen.findByText('Page not found')).toBeOnTheScreen();
  });

  test('lets a guest who followed a link continue to Daily', async () => {
    await launchApp('/editor/team');

    await pressControl('Go to Daily');

    expect(await screen.findByRole('tab', { name: 'Daily' })).toBeSelected();
  });

  test("is not on a member's account screen", async () => {
    await launchApp('/account', { account: await createMember() });

    await screen.findByText('Mariam');

    expect(screen.queryByText('Editor area')).not.toBeOnTheScreen();
  });

  test('opens for a new editor without signing in again', async () => {
    await createEditor();
    const member = await createMember();
    await launchApp('/account', { account: member });
    await screen.findByText('Mariam');

    await grantEditor(admin, member);
    await screen.findByText('Editor area');
    openRoute('/editor/team');

    expect(await screen.findByText('Verena')).toBeOnTheScreen();
  });

  test('closes at once for a demoted editor', async () => {
    const [editor] = await Promise.all([createEditor(), createEditor({ displayName: 'Mina' })]);
    await launchApp('/editor/team', { account: editor });
    await screen.findByText('Mina');

    await revokeEditor(admin, { userId: editor.id });

    expect(await screen.findByText('Page not found')).toBeOnTheScreen();
  });
});

describe('the team screen', () => {
  test('lists a newly added editor', async () => {
    const { email } = await createMember();
    await openTeamScreen();

    await submitGrant(email);

    expect(await screen.findByText('Mariam')).toBeOnTheScreen();
  });

  test('explains why an unverified member cannot be added', async () => {
    const { email } = await createMember({ isEmailVerified: false });
    await openTeamScreen();

    await submitGrant(email);

    expect(await screen.findByText(/must first confirm their e-mail/)).toBeOnTheScreen();
  });

  test('removes an editor', async () => {
    const { id } = await createEditor({ displayName: 'Mina' });
    await openTeamScreen();

    await pressControl('Remove Mina from the editors');
    await pressControl('Remove editor');

    await screen.findByText('Mina is no longer an editor.');
    expect(await readDocument(`users/${id}`)).toMatchObject({ role: 'member' });
  });

  test('lifts a ban', async () => {
    await createMember({ bannedAt: new Date() });
    await openTeamScreen();

    await pressControl('Unban Mariam');
    await pressControl('Lift the ban');

    expect(await screen.findByText('Nobody is banned')).toBeOnTheScreen();
  });

  test('carries out a deletion request that came by e-mail', async () => {
    const { id, email } = await createMember();
    await openTeamScreen();

    await pressControl(/Delete a member's account/);
    await typeText('E-mail', email);
    await pressControl('Continue');
    await pressControl('Delete permanently');

    await screen.findByText('The account is closed and will be erased.');
    expect(await readDocument(`users/${id}`)).toHaveProperty('deletionRequestedAt');
  });
});
