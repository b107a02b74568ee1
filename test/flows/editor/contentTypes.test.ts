import { screen } from '@testing-library/react-native';

import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import { closeApp, launchApp, pressControl, typeText, waitForContent } from '@/test/support/app';
import { createEditor, mediaOrigin, saveContent } from '@/test/support/backend';
import { storedTexts } from '@/test/support/fakes/asyncStorage';
import { listItems } from '@/test/support/fixtures/content';
import { waitForNetworkIdle } from '@/test/support/network';

const AUDIO_URL = `${mediaOrigin}/audio/60.mp3`;
const TODAY_WEEKDAY = new Date().toLocaleDateString('en', { weekday: 'long' });

const EXISTING_CONTENT = {
  speakers: { id: 'markos', name: 'Markos' },
  topics: { id: 'prayer', name: 'Prayer' },
  stations: { id: 'main', name: 'Main station', streamUrl: `${mediaOrigin}/live/main.mp3` },
  seasons: { id: 'annual', nameAr: 'السنوي', nameEn: 'Annual', sortOrder: 1 },
  hymns: { id: 'tenouosht', seasonId: 'annual', titleAr: 'تين أوأوشت', titleEn: 'Tenouosht' },
};

const NAME = 'Name in English';
const TITLE = 'Title in English';
const SERMONS_PATH = '/listen?segment=sermons';

// `titleLabel` is the input whose text a guest sees at `guestPath`, after pressing `guestControl`.
const CASES = [
  {
    contentType: 'newsItems',
    titleLabel: 'Headline',
    submitLabels: ['Preview', 'Publish'],
    guestPath: '/news',
  },
  {
    contentType: 'dailyEntries',
    titleLabel: 'Verse',
    itemId: `${toLocalIsoDate(new Date())}_en`,
    guestPath: '/',
  },
  {
    contentType: 'sermons',
    titleLabel: TITLE,
    texts: { Audio: AUDIO_URL, Length: '1:00' },
    choices: { Speaker: 'Markos', Topic: 'Prayer' },
    guestPath: SERMONS_PATH,
  },
  { contentType: 'speakers', titleLabel: NAME, guestPath: SERMONS_PATH, guestControl: 'Speaker' },
  { contentType: 'topics', titleLabel: NAME, guestPath: SERMONS_PATH, guestControl: 'Topic' },
  { contentType: 'series', titleLabel: NAME, guestPath: SERMONS_PATH, guestControl: 'Series' },
  { contentType: 'seasons', titleLabel: NAME, guestPath: '/seasons/[id]' },
  {
    contentType: 'hymns',
    titleLabel: TITLE,
    choices: { Season: 'Annual' },
    guestPath: '/seasons/annual',
  },
  {
    contentType: 'recordings',
    titleLabel: 'Cantor in English',
    texts: { Audio: AUDIO_URL },
    choices: { Hymn: 'Tenouosht' },
    guestPath: '/hymns/tenouosht',
  },
  {
    contentType: 'stations',
    titleLabel: NAME,
    texts: { 'Stream address': AUDIO_URL },
    guestPath: '/listen',
  },
  {
    contentType: 'scheduleSlots',
    titleLabel: TITLE,
    choices: { Station: 'Main station', Day: TODAY_WEEKDAY },
    guestPath: '/stations/main',
  },
  {
    contentType: 'episodes',
    titleLabel: TITLE,
    texts: { Audio: AUDIO_URL, Length: '60' },
    choices: { Station: 'Main station' },
    guestPath: '/stations/main',
    guestControl: 'Episodes',
    guestControlRole: 'tab',
  },
  {
    contentType: 'channels',
    titleLabel: NAME,
    texts: { 'Stream address': `${mediaOrigin}/files/channel.m3u8` },
    guestPath: '/watch',
  },
  {
    contentType: 'movies',
    titleLabel: TITLE,
    texts: { Video: `${mediaOrigin}/files/video.mp4`, Length: '2:00' },
    guestPath: '/watch?segment=movies',
  },
  { contentType: 'forums', titleLabel: TITLE, guestPath: '/forums' },
];

async function launchOnNewPhone(location, options) {
  await closeApp();
  storedTexts.clear();
  await launchApp(location, options);
}

test.each(CASES)(
  'a guest sees an item of $contentType created, edited and deleted',
  async (testCase) => {
    const {
      contentType,
      itemId,
      titleLabel,
      texts = {},
      choices = {},
      submitLabels = ['Save'],
    } = testCase;
    const account = await createEditor();
    for (const [type, item] of Object.entries(EXISTING_CONTENT)) await saveContent(type, [item]);

    async function saveWithTitle(title) {
      await typeText(titleLabel, title);
      for (const label of submitLabels) await pressControl(label);
      await screen.findByText('Saved');
    }

    async function openItem(title) {
      await launchOnNewPhone(`/editor/content/${contentType}/${itemId ?? ''}`, { account });
      if (!itemId) await pressControl(new RegExp(title));
    }

    async function openAsGuest(id) {
      await launchOnNewPhone(testCase.guestPath.replace('[id]', id));
      if (testCase.guestControl)
        await pressControl(testCase.guestControl, testCase.guestControlRole);
    }

    await launchOnNewPhone(`/editor/content/${contentType}/${itemId ?? 'new'}`, { account });
    for (const [label, text] of Object.entries(texts)) await typeText(label, text);
    for (const [label, option] of Object.entries(choices)) {
      await pressControl(label);
      await pressControl(option);
    }
    await saveWithTitle('First title');
    const { id } = (await listItems(contentType)).find(
      (item) => item.id !== EXISTING_CONTENT[contentType]?.id,
    );
    await openAsGuest(id);
    expect(await screen.findAllByText('First title')).not.toHaveLength(0);

    await openItem('First title');
    await saveWithTitle('Second title');
    await openAsGuest(id);
    expect(await screen.findAllByText('Second title')).not.toHaveLength(0);

    await openItem('Second title');
    await pressControl('Delete');
    await screen.findByText(/can't be undone/);
    await pressControl('Delete');
    await screen.findByText('Deleted');
    await openAsGuest(id);
    await waitForContent();
    await waitForNetworkIdle();
    expect(screen.queryByText('Second title')).not.toBeOnTheScreen();
  },
);
