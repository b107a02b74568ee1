import { once } from 'node:events';
import { createServer } from 'node:http';

import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, openRoute, pressControl, typeText } from '@/test/support/app';
import { createEditor, readDocument, saveContent } from '@/test/support/backend';
import { setPickedDocument } from '@/test/support/fakes/documentPicker';
import { listItems } from '@/test/support/fixtures/content';
import { goOffline } from '@/test/support/network';

const TOPIC = { id: 'prayer', name: 'Prayer' };
const SEASON = { id: 'annual', nameAr: 'السنوي', nameEn: 'Annual', sortOrder: 1 };
const HYMN = { id: 'tenouosht', seasonId: 'annual', titleAr: 'تين أوأوشت', titleEn: 'Tenouosht' };
const FEED_XML =
  '<rss version="2.0"><channel><title>Parish</title><item><title>A new bell</title><link>https://example.org/bell</link></item></channel></rss>';

const feedServer = createServer((_request, response) => response.end(FEED_XML));
const getFeedUrl = () => `http://127.0.0.1:${feedServer.address().port}/feed.xml`;
const saveFeed = (fields) =>
  saveContent('feeds', [
    {
      id: 'parish',
      name: 'Parish',
      url: getFeedUrl(),
      lang: 'en',
      section: 'egyptChurch',
      ...fields,
    },
  ]);

beforeAll(() => once(feedServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void feedServer.close());

async function openEditor(path) {
  return launchApp(`/editor${path}`, { account: await createEditor() });
}

async function submitForm() {
  await pressControl('Save');
  await screen.findByText('Saved');
}

async function confirmDeletion() {
  await pressControl('Delete');
  await screen.findByText(/can't be undone/);
  await pressControl('Delete');
}

describe('when another editor saved first', () => {
  beforeEach(async () => {
    await saveContent('topics', [TOPIC]);
    await openEditor('/content/topics/prayer');
    await typeText('Name in English', 'Mine');
    await saveContent('topics', [{ ...TOPIC, name: 'Theirs' }]);
    await pressControl('Save');
  });

  test('their version can be loaded', async () => {
    await pressControl(/Load their version/);

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  test('it is replaced only on request', async () => {
    await pressControl('Save my version anyway');
    await screen.findByText('Saved');

    expect(await readDocument('topics/prayer')).toMatchObject({ name: 'Mine' });
  });
});

describe('a feed', () => {
  test('is fetched as soon as it is created', async () => {
    await openEditor('/content/feeds/new');
    await typeText('Name', 'Parish');
    await typeText('Feed address', getFeedUrl());
    await submitForm();

    openRoute('/news');

    expect(await screen.findByText('A new bell')).toBeOnTheScreen();
  });

  test('that failed opens from "Needs attention" and can be fetched now', async () => {
    await saveFeed({ lastError: 'timeout' });
    await openEditor('');

    await pressControl(/“Parish” is failing/);
    await pressControl('Fetch now');

    expect(await screen.findByText('New items: 1')).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    await saveFeed({ lastFetchedAt: new Date() });
    await openEditor('/content/feeds/parish');

    await typeText('Name', 'Diocese');
    await submitForm();

    expect(await readDocument('feeds/parish')).toMatchObject({ name: 'Diocese' });
  });

  test('can be deleted', async () => {
    await saveFeed();
    await openEditor('/content/feeds/parish');

    await confirmDeletion();
    await screen.findByText('Deleted');

    expect(await listItems('feeds')).toEqual([]);
  });
});

test('an empty form names what is missing', async () => {
  await openEditor('/content/topics/new');

  await pressControl('Save');

  expect(await screen.findByText('Write it in at least one language.')).toBeOnTheScreen();
});

test('an http stream is refused beside its field with the reason', async () => {
  await openEditor('/content/channels/new');
  await typeText('Name in English', 'Channel');
  await typeText('Stream address', 'http://example.org/live.m3u8');

  await pressControl('Save');

  expect(await screen.findByText(/Phones don't play http/)).toBeOnTheScreen();
});

test('saving offline keeps what was typed', async () => {
  await openEditor('/content/topics/new');
  await typeText('Name in English', 'Mercy');
  goOffline();

  await pressControl('Save');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mercy')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await openEditor('/content/topics');
  await pressControl('New topic');
  await typeText('Name in English', 'Mercy');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a season in use says what uses it', async () => {
  await saveContent('seasons', [SEASON]);
  await saveContent('hymns', [HYMN]);
  await openEditor('/content/seasons/annual');

  await confirmDeletion();

  expect(await screen.findByText('For example “Tenouosht”')).toBeOnTheScreen();
});

test('a list is searched with folded spelling', async () => {
  await saveContent('topics', [TOPIC, { id: 'repentance', name: 'التوبة' }]);
  await openEditor('/content/topics');
  await screen.findByText('Prayer');

  await typeText('Search', 'توبه');

  await waitFor(() => expect(screen.queryByText('Prayer')).not.toBeOnTheScreen());
  expect(await screen.findByText('التوبة')).toBeOnTheScreen();
});

test('a speaker can be added from the sermon form', async () => {
  await openEditor('/content/sermons/new');
  await pressControl('Speaker');
  await typeText('Search', 'Fr Isidore');

  await pressControl('Add “Fr Isidore”');

  expect(
    await screen.findByRole('button', { name: 'Speaker', value: { text: 'Fr Isidore' } }),
  ).toBeOnTheScreen();
});

test('Coptic in the legacy font is saved as its Unicode preview', async () => {
  await saveContent('seasons', [SEASON]);
  await openEditor('/content/hymns/new?parentId=annual');
  await typeText('Title in English', 'Tenouosht');
  await typeText('Words in Coptic', 'Tenouwst `mViwt');
  await screen.findByText('Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀Ⲫⲓⲱⲧ');

  await submitForm();

  expect(await listItems('hymns')).toMatchObject([{ textCoptic: 'Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀Ⲫⲓⲱⲧ' }]);
});

test('a recording is saved with an uploaded file and its parts', async () => {
  await saveContent('hymns', [HYMN]);
  const { publicBaseUrl } = await openEditor('/content/recordings/new?parentId=tenouosht');
  await typeText('Cantor in English', 'Cantor Youssef');
  setPickedDocument('hymn.mp3', 'audio', 'audio/mpeg');
  await pressControl('Upload a file · Audio');
  await screen.findByDisplayValue(/\.mp3$/);
  await pressControl('Add a part');
  await typeText('From', '1:00');
  await typeText('To', '١:١٥');

  await submitForm();

  expect(await listItems('recordings')).toMatchObject([
    {
      audioUrl: expect.stringContaining(new URL(publicBaseUrl).pathname),
      segments: [{ startSec: 60, endSec: 75 }],
    },
  ]);
});

test('a station is saved with its call number', async () => {
  await openEditor('/content/stations/new');
  await typeText('Name in English', 'Hymns');
  await typeText('Stream address', 'https://example.org/live');
  await pressControl('Add a number');
  await typeText('Phone number', '+1 416 555 0199');
  await pressControl('Country');
  await typeText(/Search/, 'Canada');
  await pressControl('Canada');

  await submitForm();

  expect(await listItems('stations')).toMatchObject([
    { callNumbers: [{ country: 'CA', number: '+1 416 555 0199' }] },
  ]);
});
