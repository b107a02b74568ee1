import { screen } from '@testing-library/react-native';

import { POSITIONS_STORE } from '@/lib/playback/positions';
import { launchApp, pressControl } from '@/test/support/app';
import { setStoredState } from '@/test/support/fixtures/playback';
import { saveSermons, SERMONS_ROUTE } from '@/test/support/fixtures/sermons';
import { waitForTexts } from '@/test/support/lists';

export const SERMONS = [
  { id: 'a', title: 'On hope', publishedAt: '2026-04-01', seriesId: 'john', seriesIndex: 10 },
  {
    id: 'b',
    title: 'On joy',
    publishedAt: '2026-03-01',
    seriesId: 'john',
    speakerId: 'bishop-titus',
  },
  {
    id: 'c',
    title: 'On love',
    publishedAt: '2026-02-01',
    seriesId: 'john',
    seriesIndex: 2,
    topic: 'fasting',
  },
  { id: 'd', title: 'On lowliness', publishedAt: '2026-01-01', topic: 'fasting' },
];

export function waitForTitles(expectedTitles) {
  return waitForTexts(/^On /, expectedTitles);
}

export async function openSermons() {
  await saveSermons(SERMONS);
  await launchApp(SERMONS_ROUTE);
  await screen.findByText('4 sermons');
}

export async function selectFilter(facetLabel, name) {
  await pressControl(facetLabel);
  await pressControl(name);
}

export function storePosition(itemId, overrides = {}) {
  const position = { itemType: 'sermon', itemId, positionSec: 2880, durationSec: 3600 };
  setStoredState(POSITIONS_STORE, [{ ...position, isFinished: false, ...overrides }]);
}
