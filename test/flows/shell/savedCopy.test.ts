import { screen, waitFor } from '@testing-library/react-native';

import { closeApp, launchApp } from '@/test/support/app';
import { admin, saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { setStorageCapacity, storedTexts } from '@/test/support/fakes/asyncStorage';
import { buildNewsItem } from '@/test/support/fixtures/news';
import { goOffline, goOnline, proxy } from '@/test/support/network';

const ONE_HOUR_MS = 3_600_000;

const saveHeadline = (id, title) =>
  saveContent('newsItems', [buildNewsItem({ id, title, section: 'egyptChurch', lang: 'en' })]);

describe('with a stale saved copy', () => {
  beforeEach(async () => {
    await saveHeadline('old', 'Saved headline');
    await launchApp('/news');
    await screen.findByText('Saved headline');
    await closeApp();
    await saveHeadline('new', 'New headline');
    setDeviceClock(Date.now() + ONE_HOUR_MS);
  });

  test('an offline launch shows it under the Offline banner', async () => {
    goOffline();

    await launchApp('/news');

    expect(screen.getByText('Saved headline')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('a failed read keeps it and shows the Offline banner', async () => {
    proxy.setMode('cut');

    await launchApp('/news');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Saved headline')).toBeOnTheScreen();
  });

  test('a hanging read keeps it, and the list refreshes once the link carries data', async () => {
    proxy.setMode('stalled');
    await launchApp('/news');
    await screen.findByText('Offline');
    expect(screen.getByText('Saved headline')).toBeOnTheScreen();

    proxy.setMode('open');

    expect(await screen.findByText('New headline', {}, { timeout: 50_000 })).toBeOnTheScreen();
  });

  test('reconnecting refreshes it and removes the banner', async () => {
    goOffline();
    await launchApp('/news');

    goOnline();

    expect(await screen.findByText('New headline')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
  });

  test('a corrupt copy is fetched again', async () => {
    for (const [key, text] of storedTexts) storedTexts.set(key, text.slice(0, text.length / 2));

    await launchApp('/news');

    expect(await screen.findByText('New headline')).toBeOnTheScreen();
  });

  test('full storage does not stop new content from showing', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    setStorageCapacity(0);

    await launchApp('/news');

    expect(await screen.findByText('New headline')).toBeOnTheScreen();
  });
});

test('one invalid document does not blank its list', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await saveHeadline('valid', 'Valid headline');
  await saveHeadline('invalid', 'Invalid headline');
  await admin.firestore.doc('newsHeadlines/invalid').update({ title: 42 });

  await launchApp('/news');

  expect(await screen.findByText('Valid headline')).toBeOnTheScreen();
});
