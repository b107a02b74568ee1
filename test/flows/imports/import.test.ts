import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { createEditor } from '@/test/support/backend';
import { setPickedDocument } from '@/test/support/fakes/documentPicker';
import { listItems, SERMON_HEADER } from '@/test/support/fixtures/content';
import { goOffline, goOnline } from '@/test/support/network';

const SERMONS_CSV = `${SERMON_HEADER}
The Narrow Gate,Fr Isidore,Prayer,https://example.org/1.mp3,45:10,2026-03-01
The Lost Coin,Fr Isidore,Prayer,http://example.org/2.mp3,41:20,2026-03-15`;

async function chooseFile(content) {
  await launchApp('/editor/import', { account: await createEditor() });
  setPickedDocument('sermons.csv', content);
  await pressControl('Choose a CSV file');
}

test('the dry run shows a refused row with its reason and stores nothing', async () => {
  await chooseFile(SERMONS_CSV);

  expect(await screen.findByText('Row 3 · audio_url')).toBeOnTheScreen();
  expect(screen.getByText(/Phones don't play http/)).toBeOnTheScreen();
  expect(await listItems('sermons')).toEqual([]);
});

test('a confirmed import appears in the sermon list', async () => {
  await chooseFile(SERMONS_CSV);
  await pressControl('Import 1 row');
  await screen.findByText('Import finished');

  openRoute('/listen?segment=sermons');

  expect(await screen.findByText('The Narrow Gate')).toBeOnTheScreen();
});

test('an import refreshes a sermon list that was saved before it', async () => {
  await launchApp('/listen?segment=sermons', { account: await createEditor() });
  await screen.findByText('No sermons yet');
  await restartApp('/editor/import');
  setPickedDocument('sermons.csv', SERMONS_CSV);
  await pressControl('Choose a CSV file');
  await pressControl('Import 1 row');
  await screen.findByText('Import finished');

  openRoute('/listen?segment=sermons');

  expect(await screen.findByText('The Narrow Gate')).toBeOnTheScreen();
});

test('an import that lost its connection can be confirmed again', async () => {
  await chooseFile(SERMONS_CSV);
  await screen.findByLabelText('New: 1');
  goOffline();
  await pressControl('Import 1 row');
  await screen.findByText('No connection');

  goOnline();
  await pressControl('Import 1 row');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('a file that is not UTF-8 gets a message that names the cause', async () => {
  await chooseFile(Uint8Array.from([0xc7, 0xe1, 0xca]));

  expect(await screen.findByText(/isn't UTF-8 text/)).toBeOnTheScreen();
});

test('the template of the chosen type is shared as a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { publicBaseUrl } = await launchApp('/editor/import?contentType=hymns', {
    account: await createEditor(),
  });

  await pressControl(/Share the template/);

  expect(share).toHaveBeenCalledWith({ message: `${publicBaseUrl}/templates/hymns.csv` });
});
