import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { deleteContent } from '@/functions/src/content/writeContent';
import { launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { admin, createMember, readDocument, saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { setStorageCapacity, storedTexts } from '@/test/support/fakes/asyncStorage';
import { submitSignIn } from '@/test/support/fixtures/account';
import { buildHymn, saveHymns } from '@/test/support/fixtures/hymns';
import { goOffline, goOnline, proxy, waitForNetworkIdle } from '@/test/support/network';

const SEASON_ROUTE = '/course/seasons/annual';

function readServerMark(member, hymnId = 'tenouosht') {
  return readDocument(`users/${member.id}/hymnProgress/${hymnId}`);
}

function waitForServerMark(member, expected, hymnId) {
  return waitFor(async () => expect(await readServerMark(member, hymnId)).toMatchObject(expected));
}

/** Saves a mark as the member's other phone would. */
function saveServerMark(member, fields = {}) {
  const mark = { hymnId: 'tenouosht', memorised: true, updatedAt: new Date(), ...fields };
  return admin.firestore
    .doc(`users/${member.id}/hymnProgress/${mark.hymnId}`)
    .set({ ...mark, userId: member.id, seasonId: 'annual', reviewCount: 0, syncedAt: new Date() });
}

function toggleMark(title = 'Tenouosht') {
  return pressControl(`Memorised: ${title}`, 'checkbox');
}

function findMark(checked, title = 'Tenouosht') {
  return screen.findByRole('checkbox', { name: `Memorised: ${title}`, checked });
}

async function signIn(member) {
  openRoute('/account/sign-in');
  await submitSignIn(member);
  await screen.findByText('Hymn course');
}

/** Opens the season as a member whose mark on Agios has arrived from the server. */
async function launchAsSyncedMember() {
  const member = await createMember();
  await saveServerMark(member, { hymnId: 'agios' });
  await launchApp(SEASON_ROUTE, { account: member });
  await findMark(true, 'Agios');
  return member;
}

async function markAndReturnAfter(dayCount) {
  await launchApp(SEASON_ROUTE);
  await toggleMark();
  setDeviceClock(addDays(new Date(), dayCount));
  await restartApp('/learn');
}

beforeEach(() =>
  saveHymns([
    buildHymn(),
    buildHymn({ id: 'agios', titleEn: 'Agios' }),
    buildHymn({ id: 'epouro', titleEn: 'Epouro', inCourse: false }),
  ]),
);

describe('a guest', () => {
  test('sees only the hymns that are in the course', async () => {
    await launchApp(SEASON_ROUTE);

    await screen.findByText('Agios');
    expect(screen.queryByText('Epouro')).toBeNull();
  });

  test('keeps a mark after a restart', async () => {
    await markAndReturnAfter(0);

    expect(await screen.findByText('1 of 2 memorised')).toBeOnTheScreen();
  });

  test('is told when full storage cannot save a mark', async () => {
    await launchApp(SEASON_ROUTE);
    await findMark(false);
    await waitForNetworkIdle();
    setStorageCapacity(0);

    await toggleMark();

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  });
});

describe('the count after an editor changes a memorised hymn', () => {
  test.each([
    ['deleted', () => deleteContent(admin.firestore, 'hymns', ['tenouosht']), '0 of 1 memorised'],
    [
      'out of the course',
      () => saveContent('hymns', [buildHymn({ inCourse: false })]),
      '0 of 1 memorised',
    ],
    ['moved', () => saveContent('hymns', [buildHymn({ seasonId: 'kiahk' })]), '1 of 1 memorised'],
  ])('is right when the hymn is %s', async (_, changeHymn, expected) => {
    await launchApp(SEASON_ROUTE);
    await toggleMark();

    await changeHymn();
    setDeviceClock(addDays(new Date(), 1));
    await restartApp('/learn');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test("sends a guest's newer mark over an older un-marking", async () => {
    const member = await createMember();
    await saveServerMark(member, { memorised: false });
    await launchApp(SEASON_ROUTE);
    await toggleMark();

    await signIn(member);

    await waitForServerMark(member, { memorised: true });
  });

  test("replaces a guest's older mark with a newer un-marking", async () => {
    const member = await createMember();
    await launchApp(SEASON_ROUTE);
    await toggleMark();
    await saveServerMark(member, { memorised: false, updatedAt: new Date(Date.now() + 1) });

    await signIn(member);

    expect(await findMark(false)).toBeOnTheScreen();
  });
});

describe('a member', () => {
  test('sends an un-marking', async () => {
    const member = await launchAsSyncedMember();

    await toggleMark('Agios');

    await waitForServerMark(member, { memorised: false }, 'agios');
  });

  test('sends a mark made offline after a restart and reconnection', async () => {
    const member = await launchAsSyncedMember();
    goOffline();
    await toggleMark();
    await restartApp(SEASON_ROUTE);
    await findMark(true);

    goOnline();

    await waitForServerMark(member, { memorised: true });
  });

  test('sends a mark again when the app ended while its request was stalled', async () => {
    const member = await launchAsSyncedMember();
    proxy.setMode('stalled');
    await toggleMark();

    await restartApp(SEASON_ROUTE);
    proxy.setMode('open');

    await waitForServerMark(member, { memorised: true });
  });

  test('cannot overwrite a newer mark from a stale phone', async () => {
    const member = await launchAsSyncedMember();
    goOffline();
    await toggleMark();
    await saveServerMark(member, { memorised: false, updatedAt: new Date(Date.now() + 1) });

    goOnline();

    await findMark(false);
    expect(await readServerMark(member)).toMatchObject({ memorised: false });
  });

  test('gets the marks back from the server when the stored progress is corrupt', async () => {
    await launchAsSyncedMember();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    storedTexts.set('store:hymnProgress', '{"version":1,"val');

    await restartApp(SEASON_ROUTE);

    expect(await findMark(true, 'Agios')).toBeOnTheScreen();
  });

  test("leaves no marks, sent or unsent, for the phone's next account", async () => {
    await launchAsSyncedMember();
    const nextMember = await createMember();
    goOffline();
    await toggleMark();
    openRoute('/account');
    await pressControl('Sign out');
    await pressControl('Erase and sign out');
    await screen.findByText('You are signed out.');
    goOnline();
    await restartApp(SEASON_ROUTE);

    await signIn(nextMember);
    await toggleMark('Agios');

    await waitForServerMark(nextMember, { memorised: true }, 'agios');
    expect(await screen.findByLabelText('1 of 2 memorised')).toBeOnTheScreen();
    expect(await readServerMark(nextMember)).toBeUndefined();
  });
});

describe('review', () => {
  test('nothing is due on the day of marking', async () => {
    await markAndReturnAfter(0);

    await screen.findByText('1 of 2 memorised');
    expect(screen.queryByText(/to review/)).toBeNull();
  });

  test('"Still know it" postpones the hymn by a longer interval', async () => {
    await markAndReturnAfter(1);
    await pressControl('1 hymn to review today');

    await pressControl('Still know it');

    setDeviceClock(addDays(new Date(), 2));
    await restartApp('/course/review');
    expect(await screen.findByText('Nothing more to review')).toBeOnTheScreen();
  });

  test('"Practise again" opens the hymn and makes it due the next day', async () => {
    await markAndReturnAfter(1);
    await pressControl('1 hymn to review today');

    await pressControl('Practise again');

    await screen.findByRole('tab', { name: 'Words' });
    setDeviceClock(addDays(new Date(), 1));
    await restartApp('/learn');
    expect(await screen.findByText('1 hymn to review today')).toBeOnTheScreen();
  });
});
