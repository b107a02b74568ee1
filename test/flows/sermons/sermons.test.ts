import { screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/colors';
import { fetchFollowingSermons } from '@/lib/sermons/followingSermons';
import { launchApp, pressControl, restartApp, typeText } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { waitForAudio } from '@/test/support/fixtures/playback';
import { listNumberedSermons, saveSermons, SERMONS_ROUTE } from '@/test/support/fixtures/sermons';
import { waitForItemCount, waitForTexts } from '@/test/support/lists';
import { goOffline, proxy } from '@/test/support/network';

import { openSermons, selectFilter, SERMONS, storePosition, waitForTitles } from './steps';

const SEARCH_LABEL = 'Search by title or speaker';
const HIGHLIGHT_STYLE = { color: THEMES.light.colors.accentForeground };

describe('the list', () => {
  test('sermons are listed newest first', async () => {
    await openSermons();

    await waitForTitles(['On hope', 'On joy', 'On love', 'On lowliness']);
  });

  test('the first page has 30 sermons and the count of all', async () => {
    await saveSermons(listNumberedSermons(35));

    await launchApp(SERMONS_ROUTE);

    expect(await screen.findByText('35 sermons')).toBeOnTheScreen();
    await waitForItemCount(30);
  });

  test('"Show more" adds the next page of sermons', async () => {
    await saveSermons(listNumberedSermons(35));
    await launchApp(SERMONS_ROUTE);

    await pressControl('Show more');

    await waitForItemCount(35);
  });

  test('a sermon that was started shows the time left', async () => {
    storePosition('b');

    await openSermons();

    expect(screen.getByText('Bishop Titus · 12 min left')).toBeOnTheScreen();
  });

  test('an empty catalogue says that there are no sermons yet', async () => {
    await launchApp(SERMONS_ROUTE);

    expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
  });

  test('a list whose connection was cut loads on "Try again"', async () => {
    await saveSermons(SERMONS);
    proxy.setMode('cut');
    await launchApp(SERMONS_ROUTE);
    await screen.findByText("Couldn't load");

    await pressControl('Try again');
    proxy.setMode('open');

    expect(await screen.findByText('On hope')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('"التوبه" finds and highlights "بالتوبة"', async () => {
    await saveSermons([{ title: 'ثمار تليق بالتوبة' }, ...SERMONS]);
    await launchApp(SERMONS_ROUTE);

    await typeText(SEARCH_LABEL, 'التوبه');

    await screen.findByText('1 sermon');
    expect(screen.getByText('بالتوبة')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test("a speaker's name finds their sermons and is highlighted", async () => {
    await openSermons();

    await typeText(SEARCH_LABEL, 'titu');

    await waitForTitles(['On joy']);
    expect(screen.getByText('Titus')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('"Show all sermons" clears a search that found nothing', async () => {
    await openSermons();
    await selectFilter('Topic', 'Fasting');
    await typeText(SEARCH_LABEL, 'hope');

    await pressControl('Show all sermons');

    expect(await screen.findByText('4 sermons')).toBeOnTheScreen();
  });

  test('offline, the saved page is searched on the phone', async () => {
    await openSermons();
    goOffline();
    await restartApp(SERMONS_ROUTE);

    await typeText(SEARCH_LABEL, 'lo');

    await waitForTitles(['On love', 'On lowliness']);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('speaker, topic and series combine', async () => {
    await saveSermons([
      { id: 'e', title: 'On peace', seriesId: 'john', topic: 'fasting', speakerId: 'bishop-titus' },
      ...SERMONS,
    ]);
    await launchApp(SERMONS_ROUTE);

    await selectFilter('Speaker', 'Fr. Luke');
    await selectFilter('Topic', 'Fasting');
    await selectFilter('Series', 'The Gospel of John');

    await waitForTitles(['On love']);
  });

  test('a filter is removed in its sheet', async () => {
    await openSermons();
    await selectFilter('Speaker', 'Bishop Titus');
    await waitForTitles(['On joy']);

    await selectFilter('Speaker: Bishop Titus', 'All speakers');

    expect(await screen.findByText('4 sermons')).toBeOnTheScreen();
  });

  describe('with more speakers than one page', () => {
    beforeEach(async () => {
      const speakers = Array.from({ length: 40 }, (_, index) => ({
        id: `deacon-${index + 1}`,
        name: `Deacon ${index + 1}`,
      }));
      await saveContent('speakers', speakers);
      await launchApp(SERMONS_ROUTE);
      await pressControl('Speaker');
      await screen.findByText('Deacon 30');
    });

    test('the search finds a speaker who is not on the first page', async () => {
      await typeText('Search speakers', '40');

      await waitForTexts(/^Deacon/, ['Deacon 40']);
    });

    test('"Show more" adds the next page', async () => {
      expect(screen.queryByText('Deacon 31')).not.toBeOnTheScreen();

      await pressControl('Show more');

      expect(await screen.findByText('Deacon 40')).toBeOnTheScreen();
    });
  });
});

describe('series', () => {
  test('the Bible teaching is one tap away and in order, with unnumbered parts last', async () => {
    await openSermons();

    await pressControl('Bible teaching');

    await waitForTitles(['On love', 'On hope', 'On joy']);
  });

  test('another Bible-teaching series is chosen from a sheet', async () => {
    await saveContent('series', [{ id: 'psalms', name: 'The Psalms', isBibleTeaching: true }]);
    await saveSermons([{ title: 'On Psalm 1', seriesId: 'psalms' }, ...SERMONS]);
    await launchApp('/series');

    await selectFilter('Other series', 'The Psalms');

    await waitForTitles(['On Psalm 1']);
  });

  test('a series continues after the part that was finished, also on a later page', async () => {
    storePosition('sermon-30', { isFinished: true });
    await saveSermons(listNumberedSermons(32));
    await launchApp('/series/john');

    await pressControl('Continue part 31');

    await waitForAudio({ isPlaying: true, uri: expect.stringMatching(/sermon-31$/) });
  });

  test('the player names the series and the part of a tapped sermon', async () => {
    await openSermons();

    await pressControl('On hope');

    expect(await screen.findByText('The Gospel of John · part 2 of 3')).toBeOnTheScreen();
  });

  test('the following sermons are the later parts with their own captions', async () => {
    await saveSermons(SERMONS);
    const { firestore } = await launchApp('/settings');

    const items = await fetchFollowingSermons(firestore, { id: 'c' }, 5);

    expect(items).toMatchObject([
      { id: 'a', caption: { en: 'The Gospel of John · part 2 of 3' } },
      { id: 'b', caption: { en: 'The Gospel of John · part 3 of 3' } },
    ]);
  });

  test('a link to a deleted series leads to all sermons', async () => {
    await launchApp('/series/deleted');
    await screen.findByText('Series not available');

    await pressControl('Show all sermons');

    expect(await screen.findByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  });
});
