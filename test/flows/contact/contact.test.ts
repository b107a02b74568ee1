import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PUBLISHER_EMAIL } from '@/dev/backend/address';
import { launchApp, pressControl, typeText } from '@/test/support/app';
import { createEditor, createMember } from '@/test/support/backend';
import { submitSignIn } from '@/test/support/fixtures/account';
import { createContactMessage, readContactMessages } from '@/test/support/fixtures/contact';
import { goOffline, proxy } from '@/test/support/network';

describe('a guest', () => {
  test("can write to the publisher's address", async () => {
    await launchApp('/contact');

    await pressControl(new RegExp(PUBLISHER_EMAIL));

    expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${PUBLISHER_EMAIL}`);
  });

  test('returns to the form after signing in', async () => {
    await launchApp('/contact');

    await pressControl('Sign in');
    await submitSignIn(await createMember());

    expect(await screen.findByLabelText('Subject')).toBeOnTheScreen();
  });
});

describe('a written message', () => {
  beforeEach(async () => {
    await launchApp('/account', { account: await createMember() });
    await pressControl(/Contact us/);
    await typeText('Subject', 'Kiahk praises');
    await typeText('Message', 'Could you add them?');
  });

  async function sendAndLoseResponse() {
    proxy.setMode('responsesDropped');
    await pressControl('Send');
    await waitFor(async () => expect(await readContactMessages()).toHaveLength(1));
    proxy.setMode('open');
    await screen.findByText('No connection');
  }

  test('is confirmed once it is stored', async () => {
    await pressControl('Send');

    await screen.findByText('Message sent');
    expect(await readContactMessages()).toMatchObject([{ subject: 'Kiahk praises' }]);
  });

  test('stays in the form when the phone is offline', async () => {
    goOffline();

    await pressControl('Send');

    await screen.findByText('No connection');
    expect(screen.getByDisplayValue('Could you add them?')).toBeOnTheScreen();
  });

  test('is stored once when it is sent again after a lost response', async () => {
    await sendAndLoseResponse();

    await pressControl('Send');

    await screen.findByText('Message sent');
    expect(await readContactMessages()).toHaveLength(1);
  });

  test('keeps an edit that was made after a lost response', async () => {
    await sendAndLoseResponse();

    await typeText('Message', 'Could you add them in Arabic?');
    await pressControl('Send');

    await screen.findByText('Message sent');
    expect((await readContactMessages()).at(-1).message).toBe('Could you add them in Arabic?');
  });

  test('is not discarded without a question', async () => {
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an editor', () => {
  let sender;

  beforeEach(async () => {
    sender = await createMember();
    await createContactMessage(sender, { subject: 'Q&A' });
    await launchApp('/editor/messages', { account: await createEditor() });
    await pressControl(/Q&A/);
  });

  test('replies in the mail app', async () => {
    await pressControl('Reply by e-mail');

    expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${sender.email}?subject=Re%3A%20Q%26A`);
  });

  test('moves a message from the open list to the handled list', async () => {
    await pressControl('Mark as handled');
    await screen.findByText('No open messages');

    await pressControl('Handled', 'tab');

    expect(await screen.findByText('Q&A')).toBeOnTheScreen();
  });
});
