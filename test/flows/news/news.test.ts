import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { fetchLatestHeadlines } from '@/lib/news/headlines';
import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { openedUrls, uninstallBrowser } from '@/test/support/fakes/webBrowser';
import { listNumberedNewsItems, saveNewsItems } from '@/test/support/fixtures/news';
import { waitForItemCount, waitForTexts } from '@/test/support/lists';
import { goOffline, goOnline, proxy } from '@/test/support/network';

const ARTICLE = {
  id: 'bell',
  title: 'A new bell',
  body: 'It was cast in Cairo.\n\nIt weighs 90 kg.',
  link: 'https://www.news.example/جرس',
  sourceName: 'The Bulletin',
};
const ENCODED_LINK = 'https://www.news.example/%D8%AC%D8%B1%D8%B3';

/** Saves "Headline 1", "Headline 2" and so on, newest first, each with its overrides. */
function saveHeadlines(...overrideList) {
  const items = listNumberedNewsItems(overrideList.length);
  return saveNewsItems(items.map((item, index) => ({ ...item, ...overrideList[index] })));
}

function waitForHeadlines(...numbers) {
  return waitForTexts(
    /^Headline \d/,
    numbers.map((number) => `Headline ${number}`),
  );
}

async function openArticle() {
  await saveNewsItems([ARTICLE]);
  await launchApp('/news/bell');
  await screen.findByText('A new bell');
}

describe('headline lists', () => {
  test('a section chip lists only its section', async () => {
    await saveHeadlines({ section: 'world' }, { section: 'naChurch' }, { section: 'world' });
    await launchApp('/news');
    await waitForHeadlines(1, 2, 3);

    await pressControl('World');

    await waitForHeadlines(1, 3);
  });

  test('"Latest" returns from a section to every section', async () => {
    await saveHeadlines({ section: 'world' }, { section: 'naChurch' });
    await launchApp('/news?section=world');
    await waitForHeadlines(1);

    await pressControl('Latest');

    await waitForHeadlines(1, 2);
  });

  test("headlines in the user's language come before newer ones in the other", async () => {
    await saveHeadlines({ lang: 'ar' }, { lang: 'en' });

    await launchApp('/news');

    await waitForHeadlines(2, 1);
  });

  test('a section that has only the other language is shown under its name', async () => {
    await saveHeadlines({ lang: 'ar' });

    await launchApp('/news?section=egyptChurch');

    await waitForHeadlines(1);
    expect(screen.getByText('In Arabic')).toBeOnTheScreen();
  });

  test('Reports lists both languages together by date', async () => {
    await saveHeadlines({ section: 'reports', lang: 'ar' }, { section: 'reports', lang: 'en' });

    await launchApp('/news?section=reports');

    await waitForHeadlines(1, 2);
  });

  test('the headline of a report opens the report', async () => {
    const push = jest.spyOn(router, 'push').mockImplementationOnce(() => {});
    await saveHeadlines({ section: 'reports', source: 'report' });
    await launchApp('/news');

    await pressControl('Headline 1');

    expect(push).toHaveBeenCalledWith('/reports/headline-1');
  });

  test('headlines load 20 at a time', async () => {
    await saveNewsItems(listNumberedNewsItems(45));
    await launchApp('/news');

    await pressControl('Show more');

    await waitForItemCount(40);
  });

  test('an empty section says that it has no news yet', async () => {
    await launchApp('/news?section=world');

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });

  test('the saved headlines of both languages are shown offline', async () => {
    await saveHeadlines({ lang: 'en' }, { lang: 'ar' });
    await launchApp('/news');
    await waitForHeadlines(1, 2);

    goOffline();
    await restartApp('/news');

    await waitForHeadlines(1, 2);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('headlines that were not saved load when the connection returns', async () => {
    await saveHeadlines({});
    goOffline();
    await launchApp('/news');
    await screen.findByText('Not available offline');

    goOnline();

    await waitForHeadlines(1);
  });
});

describe('the latest headlines', () => {
  async function fetchLatestNumbers() {
    const { firestore } = await launchApp('/settings');
    const headlines = await fetchLatestHeadlines(firestore, 'en');
    return headlines.map((headline) => Number(headline.id.replace('headline-', '')));
  }

  test('newer general news does not displace church news', async () => {
    await saveHeadlines({ section: 'world' }, {}, {}, {}, {}, {}, {});

    expect(await fetchLatestNumbers()).toEqual([2, 3, 4, 5, 6]);
  });

  test('general news and then the other language fill the five', async () => {
    await saveHeadlines({ lang: 'ar' }, { lang: 'ar' }, { section: 'world' }, {}, {}, {});

    expect(await fetchLatestNumbers()).toEqual([1, 3, 4, 5, 6]);
  });

  test("Community's tile shows two and leads to all", async () => {
    await saveHeadlines({}, {}, {});
    await launchApp('/community');
    await waitForHeadlines(1, 2);

    await pressControl('News · See all');

    await waitForHeadlines(1, 2, 3);
  });
});

describe('the article', () => {
  test('a headline opens its article with the source', async () => {
    await saveNewsItems([ARTICLE]);
    await launchApp('/news');

    await pressControl('A new bell');

    expect(await screen.findByText('It weighs 90 kg.')).toBeOnTheScreen();
    expect(screen.getByText(/^The Bulletin · 1 May 2026/)).toBeOnTheScreen();
  });

  test('the link opens in the in-app browser', async () => {
    await openArticle();

    await pressControl('Read at the source', 'link');

    expect(openedUrls).toEqual([ENCODED_LINK]);
  });

  test('a phone without a browser is told so', async () => {
    uninstallBrowser();
    await openArticle();

    await pressControl('Read at the source', 'link');

    expect(await screen.findByText(/^Couldn't open the page/)).toBeOnTheScreen();
  });

  test('Share sends the title and the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openArticle();

    await pressControl('Share');

    expect(share).toHaveBeenCalledWith({ message: `A new bell\n${ENCODED_LINK}` });
  });

  test('an article that was read opens offline', async () => {
    await openArticle();

    goOffline();
    await restartApp('/news/bell');

    expect(screen.getByText('It weighs 90 kg.')).toBeOnTheScreen();
  });

  test('a deleted article is not available', async () => {
    await launchApp('/news/deleted');

    expect(await screen.findByText('Article not available')).toBeOnTheScreen();
  });

  test('a cut connection is not reported as a deleted article', async () => {
    proxy.setMode('cut');

    await launchApp('/news/bell');

    expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
  });
});
