import { spawnSync } from 'node:child_process';

import { grantEditorContract, revokeEditorContract } from '@/domain/account/contracts';
import { revokeEditor } from '@/functions/src/account/editors';
import { admin, createEditor, createMember, readDocument } from '@/test/support/backend';
import { attachIdToken, callAs } from '@/test/support/server';

const EDITOR_ACCESS = { role: 'editor', hasClaim: true };
const MEMBER_ACCESS = { role: 'member', hasClaim: false };

async function readAccess({ id }) {
  const { role } = await readDocument(`users/${id}`);
  const { customClaims } = await admin.auth.getUser(id);
  return { role, hasClaim: customClaims?.editor === true };
}

describe('grantEditor', () => {
  test('sets the claim and the role', async () => {
    const member = await createMember();

    await callAs(await createEditor(), grantEditorContract, { email: member.email });

    expect(await readAccess(member)).toEqual(EDITOR_ACCESS);
  });

  test('refuses a caller who is a member', async () => {
    const member = await createMember();

    await expect(
      callAs(member, grantEditorContract, { email: member.email }),
    ).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('refuses the old token of a demoted editor', async () => {
    const demotedEditor = await attachIdToken(await createEditor());
    await callAs(await createEditor(), revokeEditorContract, { userId: demotedEditor.id });

    await expect(
      callAs(demotedEditor, grantEditorContract, { email: demotedEditor.email }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test.each([
    ['an unverified address', { isEmailVerified: false }, 'emailNotVerified'],
    ['a banned member', { bannedAt: new Date() }, 'memberBanned'],
    ['a member who requested deletion', { deletionRequestedAt: new Date() }, 'accountNotFound'],
  ])('does not promote %s', async (_description, profile, reason) => {
    const member = await createMember(profile);

    await expect(
      callAs(await createEditor(), grantEditorContract, { email: member.email }),
    ).rejects.toMatchObject({ details: { reason } });

    expect(await readAccess(member)).toEqual(MEMBER_ACCESS);
  });
});

describe('revokeEditor', () => {
  test('removes the claim and the role', async () => {
    const editor = await createEditor();

    await callAs(await createEditor(), revokeEditorContract, { userId: editor.id });

    expect(await readAccess(editor)).toEqual(MEMBER_ACCESS);
  });

  test('refuses a caller who is a member', async () => {
    const [editor] = await Promise.all([createEditor(), createEditor()]);

    await expect(
      callAs(await createMember(), revokeEditorContract, { userId: editor.id }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('keeps the last editor', async () => {
    const editor = await createEditor();

    await expect(callAs(editor, revokeEditorContract, { userId: editor.id })).rejects.toMatchObject(
      {
        details: { reason: 'lastEditor' },
      },
    );

    expect(await readAccess(editor)).toEqual(EDITOR_ACCESS);
  });

  test('keeps one of two editors who remove each other at once', async () => {
    const editors = await Promise.all([createEditor(), createEditor()]);

    await Promise.allSettled(editors.map(({ id }) => revokeEditor(admin, { userId: id })));

    expect(await Promise.all(editors.map(readAccess))).toContainEqual(EDITOR_ACCESS);
  });
});

describe('npm run grant:editor', () => {
  function runGrantScript(...args) {
    return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/grantEditor.ts', ...args], {
      env: process.env,
      encoding: 'utf8',
    });
  }

  test('makes the first editor', async () => {
    const member = await createMember();

    runGrantScript(member.email);

    expect(await readAccess(member)).toEqual(EDITOR_ACCESS);
  });

  test('fails with the cause for an unknown address', () => {
    expect(runGrantScript('nobody@naqous.example')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No account has the e-mail nobody@naqous.example'),
    });
  });
});
