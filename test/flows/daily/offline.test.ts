import { screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { listDates } from '@/domain/calendar/isoDate';
import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { setDeviceClock } from '@/test/support/clock';
import { setStorageCapacity, storedTexts } from '@/test/support/fakes/asyncStorage';
import { ANNUAL_DATE, saveDailyEntries } from '@/test/support/fixtures/daily';
import { getTraffic, goOffline, goOnline, proxy, waitForNetworkIdle } from '@/test/support/network';

const TODAY_VERSE = `Verse of ${ANNUAL_DATE} in en`;

function listSavedEntryIds() {
  return [...storedTexts.keys()].flatMap((key) => key.match(/\d{4}-\d\d-\d\d_\w\w/) ?? []).sort();
}

function listExpectedEntryIds(comingDayCount) {
  const englishIds = listDates(ANNUAL_DATE, 1 + comingDayCount).map((date) => `${date}_en`);
  return [`${ANNUAL_DATE}_ar`, ...englishIds];
}

async function launchOnMobileData() {
  goOnline('cellular');
  await launchApp();
  await waitFor(() => expect(listSavedEntryIds()).toContain('2021-03-06_en'));
}

// Firestore logs each connection that these tests cut.
beforeAll(() => setLogLevel('silent'));

beforeEach(async () => {
  await saveDailyEntries([{ lang: 'ar' }, ...listDates(ANNUAL_DATE, 17).map((date) => ({ date }))]);
  setDeviceClock(`${ANNUAL_DATE}T10:00:00Z`);
});

test('mobile data saves today in both languages and the next 2 days', async () => {
  await launchOnMobileData();
  await waitForNetworkIdle();

  expect(listSavedEntryIds()).toEqual(listExpectedEntryIds(2));
});

test('joining Wi-Fi saves the next 14 days', async () => {
  await launchOnMobileData();

  goOnline('wifi');

  await waitFor(() => expect(listSavedEntryIds()).toEqual(listExpectedEntryIds(14)));
});

test('the next morning downloads only today and the one day that is not saved', async () => {
  await launchOnMobileData();
  const { readCount } = getTraffic();
  setDeviceClock('2021-03-05T06:00:00Z');

  await restartApp();
  await waitFor(() => expect(listSavedEntryIds()).toContain('2021-03-07_en'));

  expect(getTraffic().readCount - readCount).toBe(2);
});

test('a saved day opens offline on the next morning', async () => {
  await launchOnMobileData();
  goOffline();
  setDeviceClock('2021-03-05T06:00:00Z');

  await restartApp();

  expect(screen.getByText('Verse of 2021-03-05 in en')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('today is available offline in the other language', async () => {
  await launchOnMobileData();
  goOffline();
  await restartApp();

  await pressControl('عربي');

  expect(screen.getByText(`Verse of ${ANNUAL_DATE} in ar`)).toBeOnTheScreen();
});

test('a stalled connection does not delay the saved entry', async () => {
  await launchOnMobileData();
  proxy.setMode('stalled');
  setDeviceClock(`${ANNUAL_DATE}T18:00:00Z`);

  await restartApp();

  expect(screen.getByText(TODAY_VERSE)).toBeOnTheScreen();
});

test('an unreachable server is not reported as a day without readings', async () => {
  proxy.setMode('cut');

  await launchApp();

  expect(await screen.findByText('Readings not saved yet')).toBeOnTheScreen();
});

test('the entry appears when the connection returns', async () => {
  goOffline();
  await launchApp();
  await screen.findByText('Readings not saved yet');

  goOnline('cellular');

  expect(await screen.findByText(TODAY_VERSE)).toBeOnTheScreen();
});

test('a phone with full storage still shows the entry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setStorageCapacity(0);

  await launchApp();

  expect(await screen.findByText(TODAY_VERSE)).toBeOnTheScreen();
});
