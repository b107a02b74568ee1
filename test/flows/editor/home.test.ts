import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { admin, createEditor, saveContent } from '@/test/support/backend';
import { goOffline } from '@/test/support/network';

async function openEditorHome() {
  await launchApp('/editor', { account: await createEditor() });
}

test('the count of open messages opens their list', async () => {
  const message = {
    email: 'a@naqous.example',
    subject: 'A question',
    message: 'Hello',
    status: 'open',
    createdAt: new Date(),
  };
  await admin.firestore.collection('contactMessages').add(message);
  await openEditorHome();

  await screen.findByText('1');
  await pressControl('Messages');

  expect(await screen.findByText('A question')).toBeOnTheScreen();
});

test('an empty project needs readings for the coming days', async () => {
  await openEditorHome();

  await pressControl(/14 days have no readings/);

  expect(await screen.findByRole('heading', { name: 'Daily readings' })).toBeOnTheScreen();
});

test('a dead channel opens its form', async () => {
  const url = 'https://example.org/dead.m3u8';
  await saveContent('channels', [{ id: 'nile', name: 'Nile', hlsUrl: url }]);
  const check = {
    contentType: 'channels',
    itemId: 'nile',
    name: 'Nile',
    url,
    failure: 'unreachable',
    checkedAt: new Date(),
    failingSince: new Date(),
  };
  await admin.firestore.doc('streamChecks/channels_nile').set(check);
  await openEditorHome();

  await pressControl(/“Nile” is not answering/);

  expect(await screen.findByDisplayValue(url)).toBeOnTheScreen();
});

test('offline, the home does not claim that everything is in order', async () => {
  await launchApp('/account', { account: await createEditor() });
  await screen.findByText('Editor area');
  goOffline();

  await pressControl(/Editor area/);

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});
