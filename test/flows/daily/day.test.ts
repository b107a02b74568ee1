import { act, renderHook, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { useToday } from '@/hooks/calendar/useToday';
import { launchApp, pressControl } from '@/test/support/app';
import { setDeviceClock } from '@/test/support/clock';
import { setAppState } from '@/test/support/fakes/appState';
import { pickDateTime } from '@/test/support/fakes/dateTimePicker';
import { ANNUAL_DATE, saveDailyEntries } from '@/test/support/fixtures/daily';
import { saveNewsItems } from '@/test/support/fixtures/news';

const READINGS = [
  { service: 'Matins', label: 'Prophecy', ref: 'Tobit 1:1' },
  { service: 'Liturgy', label: 'Psalm', ref: 'Psalms 23:1', text: '1 The Lord is my shepherd' },
  { service: 'Liturgy', label: 'Gospel', ref: 'John 11:35', text: '35 Jesus wept' },
];

async function launchWithEntry(overrides, location) {
  await saveDailyEntries([overrides]);
  await launchApp(location);
}

beforeEach(() => setDeviceClock(`${ANNUAL_DATE}T10:00:00Z`));

describe('the page', () => {
  test('today shows both dates, its entry and the headlines', async () => {
    await saveNewsItems([{ title: 'A new bell' }]);
    await launchWithEntry({
      contemplation: 'Be still.',
      readings: READINGS,
      synaxarium: '# A martyr\n\nAmen.',
    });

    for (const text of [
      '25 Amshir',
      '1737 · Thursday 4 March 2021',
      'Verse of 2021-03-04 in en',
      'Be still.',
      'Psalm · Gospel',
      'A martyr',
      'A new bell',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('an empty section is left out', async () => {
    await launchWithEntry({});
    await screen.findByText('Verse of the day');

    expect(screen.queryByText(/^(Readings|Synaxarium)$/)).toBeNull();
  });

  test('a day without an entry says "No readings for this day"', async () => {
    await launchApp();

    expect(await screen.findByText('No readings for this day')).toBeOnTheScreen();
  });

  test('the verse is shared with its reference', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchWithEntry({ verseText: 'Jesus wept.', verseRef: 'John 11:35' });

    await pressControl('Share the verse');

    expect(share).toHaveBeenCalledWith({ message: 'Jesus wept.\nJohn 11:35' });
  });

  test('"Read more" shows the whole of a long contemplation', async () => {
    const contemplation = `${'Be still. '.repeat(20)}Amen.`;
    await launchWithEntry({ contemplation });

    await pressControl(/Read more/);

    expect(screen.getByText(contemplation)).toBeOnTheScreen();
  });
});

describe('changing the day', () => {
  test('the date picker loads another day', async () => {
    await launchWithEntry({ date: '2020-12-25' });

    await pressControl(/25 Amshir/);
    await pickDateTime('2020-12-25');

    expect(await screen.findByText('Verse of 2020-12-25 in en')).toBeOnTheScreen();
  });

  test('"Today" returns from the next day', async () => {
    await launchApp();
    await pressControl('Next day');
    await screen.findByText('26 Amshir');

    await pressControl('Today');

    expect(await screen.findByText('25 Amshir')).toBeOnTheScreen();
  });

  test('a coming feast opens its day', async () => {
    await launchApp();
    await pressControl(/Coming up/);

    await pressControl(/Palm Sunday/);

    expect(await screen.findByText('1737 · Sunday 25 April 2021')).toBeOnTheScreen();
  });

  test('a link with an invalid date shows today', async () => {
    await launchApp('/?date=2021-02-30');

    expect(screen.getByText('25 Amshir')).toBeOnTheScreen();
  });

  test('today turns over in Cairo on a date that has no 00:00', () => {
    jest.useFakeTimers({ now: Date.parse('2027-04-29T21:58:30Z') });
    const { result, unmount } = renderHook(useToday);
    expect(result.current).toBe('2027-04-29');

    act(() => jest.advanceTimersByTime(90_000));

    expect(result.current).toBe('2027-04-30');
    unmount();
  });

  test('a return to the foreground on a new day leaves the chosen day', async () => {
    await launchApp();
    await pressControl('Previous day');
    await screen.findByText('24 Amshir');
    act(() => setAppState('background'));

    setDeviceClock('2021-03-05T06:00:00Z');
    act(() => setAppState('active'));

    expect(await screen.findByText('26 Amshir')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('a service shows its references and verses', async () => {
    await launchWithEntry({ readings: READINGS });

    await pressControl(/Liturgy/);

    expect(await screen.findByText('John 11:35')).toBeOnTheScreen();
    expect(screen.getByText(/Jesus wept/)).toBeOnTheScreen();
  });

  test('a passage without text shows its reference and says so', async () => {
    await launchWithEntry({ readings: READINGS }, '/daily/readings');

    expect(await screen.findByText('Tobit 1:1')).toBeOnTheScreen();
    expect(screen.getByText(/isn't in the app/)).toBeOnTheScreen();
  });

  test('the end of a service leads to the next one', async () => {
    await launchWithEntry({ readings: READINGS }, '/daily/readings');

    await pressControl(/Read next/);

    expect(await screen.findByText('Psalms 23:1')).toBeOnTheScreen();
  });

  test('a reading of 400 verses renders only the first ones', async () => {
    const text = Array.from({ length: 400 }, (_, index) => `${index + 1} Holy`).join('\n');
    await launchWithEntry(
      { readings: [{ label: 'Reading', ref: 'Revelation 1-22', text }] },
      '/daily/readings',
    );

    expect((await screen.findAllByText(/^\d+\s+Holy$/)).length).toBeLessThan(40);
  });

  test('a commemoration opens with its own text', async () => {
    await launchWithEntry({
      synaxarium: '# A martyr\n\nFirst story.\n\n# A hermit\n\nSecond story.',
    });

    await pressControl('A hermit');

    expect(await screen.findByText('Second story.')).toBeOnTheScreen();
  });
});
