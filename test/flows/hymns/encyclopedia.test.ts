import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, openRoute, pressControl, restartApp, typeText } from '@/test/support/app';
import { setDeviceClock } from '@/test/support/clock';
import { getAudioState } from '@/test/support/fakes/audioPlayer';
import { isScreenKeptAwake } from '@/test/support/fakes/keepAwake';
import { buildHymn, buildRecording, saveHymns } from '@/test/support/fixtures/hymns';
import { goOffline } from '@/test/support/network';

const KIAHK_HYMN = buildHymn({
  id: 'shere',
  seasonId: 'kiahk',
  titleEn: 'Hail to Mary',
  titleAr: 'السلام لمريم',
  textCoptic: 'Ⲭⲉⲣⲉ ⲛⲉ ⲱ̀ Ⲙⲁⲣⲓⲁ',
  textEn: '',
  textAr: '',
  inCourse: false,
});

function listTexts(pattern) {
  return screen.getAllByText(pattern).map((element) => element.children.join(''));
}

beforeEach(() => saveHymns([buildHymn(), KIAHK_HYMN], [buildRecording()]));

test('a season leads to a hymn with its three texts', async () => {
  await launchApp('/listen?segment=hymns');

  await pressControl('Annual');
  await pressControl('Tenouosht');

  expect(await screen.findByText('ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ')).toBeOnTheScreen();
  expect(screen.getByText('and the Holy Spirit')).toBeOnTheScreen();
  expect(screen.getByText('والروح القدس')).toBeOnTheScreen();
});

test('the current season is listed first', async () => {
  setDeviceClock('2025-12-20T12:00');

  await launchApp('/listen?segment=hymns');

  await waitFor(() => expect(listTexts(/^(Annual|Kiahk)$/)).toEqual(['Kiahk', 'Annual']));
});

test('hymns are listed by sort order and then by title', async () => {
  await saveHymns([
    buildHymn({ id: 'first', titleEn: 'Hymn C' }),
    buildHymn({ id: 'second', titleEn: 'hymn b' }),
    buildHymn({ id: 'third', titleEn: 'Hymn Y', sortOrder: 10 }),
    buildHymn({ id: 'fourth', titleEn: 'Hymn Z', sortOrder: 2 }),
  ]);

  await launchApp('/seasons/annual');

  await waitFor(() =>
    expect(listTexts(/^hymn \w$/i)).toEqual(['Hymn Z', 'Hymn Y', 'hymn b', 'Hymn C']),
  );
});

test.each([
  ['Arabic', 'مريم'],
  ['English', 'hail mar'],
  ['Coptic without its jinkim', 'ⲱ ⲙⲁⲣⲓⲁ'],
  ['the pronunciation', 'shere ne'],
])('a search in %s finds the hymn', async (_, searchText) => {
  await launchApp('/listen?segment=hymns');

  await typeText('Search in Arabic, English or Coptic', searchText);

  expect(await screen.findByRole('button', { name: 'Hail to Mary' })).toBeOnTheScreen();
  expect(screen.queryByText('Tenouosht')).toBeNull();
});

test.each([
  ['en', 'nem Pi-epnevma ethouab', /pronunciation is generated/],
  ['ar', 'نيم بي إبنيفما إيثواب', /مولَّد آليًا/],
])('the pronunciation in %s says that it is generated', async (language, expected, notice) => {
  await launchApp('/hymns/tenouosht', { language });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('a hidden text stays hidden after a restart', async () => {
  await launchApp('/hymns/tenouosht');
  await pressControl('عربي');

  await restartApp('/hymns/tenouosht');

  await screen.findByText('and the Holy Spirit');
  expect(screen.queryByText('والروح القدس')).toBeNull();
});

test('the reading size enlarges the verses', async () => {
  await launchApp('/hymns/tenouosht');

  await pressControl('Reading text size');
  await pressControl('Largest', 'tab');
  await pressControl('Close');

  expect(await screen.findByText('ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ')).toHaveStyle({ fontSize: 31.5 });
});

test("a cantor's recording plays through the shared player", async () => {
  await launchApp('/hymns/tenouosht');

  await pressControl('Play Tenouosht');

  await screen.findByRole('button', { name: 'Open the player: Tenouosht' });
  await waitFor(() =>
    expect(getAudioState()).toMatchObject({ uri: buildRecording().audioUrl, isPlaying: true }),
  );
});

test('the display stays on only while the hymn is in front', async () => {
  await launchApp('/hymns/tenouosht');
  await waitFor(() => expect(isScreenKeptAwake()).toBe(true));

  openRoute('/settings');

  await waitFor(() => expect(isScreenKeptAwake()).toBe(false));
});

test('a season that was opened before is listed offline', async () => {
  await launchApp('/seasons/annual');
  await screen.findByText('Tenouosht');
  goOffline();

  await restartApp('/seasons/annual');

  expect(await screen.findByText('Tenouosht')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a link to an unknown hymn says that it was not found', async () => {
  await launchApp('/hymns/unknown');

  expect(await screen.findByText('Hymn not found')).toBeOnTheScreen();
});
