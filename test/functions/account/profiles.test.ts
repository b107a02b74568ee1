import { createProfileContract, renameProfileContract } from '@/domain/account/contracts';
import { renameProfile } from '@/functions/src/account/profiles';
import { requestDeletion } from '@/functions/src/account/requestDeletion';
import { admin, createMember, readDocument } from '@/test/support/backend';
import { attachIdToken, callAs, serverContext } from '@/test/support/server';

const PROFILE = { displayName: ' مينا ', lang: 'ar', country: 'EG', hasAcceptedTerms: true };

async function createAccountWithoutProfile() {
  const credentials = { email: 'mina@naqous.example', password: 'long-password' };
  const { uid } = await admin.auth.createUser(credentials);
  return attachIdToken({ id: uid, ...credentials });
}

describe('createProfile', () => {
  test('creates a member whatever role the request names', async () => {
    const account = await createAccountWithoutProfile();

    await callAs(account, createProfileContract, { ...PROFILE, role: 'editor' });

    expect(await readDocument(`users/${account.id}`)).toEqual({
      id: account.id,
      authId: account.id,
      displayName: 'مينا',
      role: 'member',
      lang: 'ar',
      country: 'EG',
      createdAt: expect.anything(),
    });
  });

  test('publishes only the display name', async () => {
    const account = await createAccountWithoutProfile();

    await callAs(account, createProfileContract, PROFILE);

    expect(await readDocument(`publicProfiles/${account.id}`)).toEqual({ displayName: 'مينا' });
  });

  test('requires accepted terms', async () => {
    const account = await createAccountWithoutProfile();

    await expect(
      callAs(account, createProfileContract, { ...PROFILE, hasAcceptedTerms: false }),
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  test('does not lift a ban when it is repeated', async () => {
    const member = await createMember({ bannedAt: new Date() });

    await callAs(member, createProfileContract, PROFILE);

    expect(await readDocument(`users/${member.id}`)).toHaveProperty('bannedAt');
  });

  test('refuses the old token of a deleted account', async () => {
    const account = await createAccountWithoutProfile();
    await admin.auth.deleteUser(account.id);

    await expect(callAs(account, createProfileContract, PROFILE)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });
});

describe('renameProfile', () => {
  test('changes the public name', async () => {
    const member = await createMember();

    await callAs(member, renameProfileContract, { displayName: 'Marina' });

    expect(await readDocument(`publicProfiles/${member.id}`)).toEqual({ displayName: 'Marina' });
  });

  test('refuses a banned member', async () => {
    const member = await createMember({ bannedAt: new Date() });

    await expect(
      callAs(member, renameProfileContract, { displayName: 'Marina' }),
    ).rejects.toMatchObject({ details: { reason: 'banned' } });
  });

  test('does not restore the name after a concurrent deletion request', async () => {
    const member = await createMember();
    await requestDeletion(serverContext, member.id);

    await expect(renameProfile(serverContext, { displayName: 'Marina' }, member)).rejects.toThrow();

    expect(await readDocument(`publicProfiles/${member.id}`)).toBeUndefined();
  });
});
