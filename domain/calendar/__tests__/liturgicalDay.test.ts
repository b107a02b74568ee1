import { listDates } from '../isoDate';
import { getLiturgicalDay } from '../liturgicalDay';
import { findNextEvent, listUpcomingEvents } from '../upcomingEvents';

function listEventDates(year, eventId) {
  const dates = listDates(`${year}-01-01`, 365);
  return dates.filter((isoDate) => getLiturgicalDay(isoDate).eventIds.includes(eventId));
}

describe('feasts', () => {
  test.each(['2010-04-04', '2024-05-05', '2026-04-12', '2027-05-02', '2078-05-08'])(
    'the Resurrection falls on %s',
    (isoDate) => {
      expect(listEventDates(isoDate.slice(0, 4), 'resurrection')).toEqual([isoDate]);
    },
  );

  test('the Nativity lasts two days in a Gregorian leap year', () => {
    expect(listEventDates(2028, 'nativity')).toEqual(['2028-01-07', '2028-01-08']);
  });

  test.each([
    ['Thursday', 2027, ['2027-01-06']],
    ['Sunday', 2029, ['2029-01-05', '2029-01-06']],
    ['Monday', 2030, ['2030-01-04', '2030-01-05', '2030-01-06']],
  ])('the Paramoun of a Nativity on %s includes a weekday', (_weekday, year, expectedDates) => {
    expect(listEventDates(year, 'nativityParamoun')).toEqual(expectedDates);
  });

  test.each([
    ['in Holy Week', 2026],
    ['on the last Friday of Lent', 2023],
  ])('the Annunciation is omitted %s', (_description, year) => {
    expect(listEventDates(year, 'annunciation')).toEqual([]);
  });

  test('the next event starts after the given day', () => {
    expect(findNextEvent('2027-02-15')).toMatchObject({
      eventId: 'jonahFastStart',
      isoDate: '2027-02-22',
    });
  });

  test('a feast of three days is listed once, on its first day', () => {
    expect(listUpcomingEvents('2027-09-20', 20)).toMatchObject([
      { eventId: 'crossTout', isoDate: '2027-09-28' },
    ]);
  });
});

describe('fasts', () => {
  test.each([
    ['2027-02-10', 'wednesday'],
    ['2027-02-12', 'friday'],
    ['2027-01-18', 'paramoun'],
    ['2027-02-24', 'jonah'],
    ['2027-03-08', 'greatLent'],
    ['2027-05-01', 'holyWeek'],
    ['2027-06-21', 'apostles'],
    ['2027-07-11', 'apostles'],
    ['2027-08-21', 'stMary'],
    ['2027-11-26', 'nativity'],
  ])('%s belongs to the fast "%s"', (isoDate, fast) => {
    expect(getLiturgicalDay(isoDate)).toMatchObject({ isFastDay: true, fast });
  });

  test.each([
    ['a Nativity on Friday', '2028-01-07'],
    ['a Theophany on Wednesday', '2022-01-19'],
    ['a Wednesday of the Holy Fifty', '2027-05-05'],
    ['Jonah’s Feast', '2027-02-25'],
    ['the Feast of the Apostles', '2027-07-12'],
    ['the day before the Nativity Fast', '2027-11-25'],
  ])('%s is not a fast day', (_description, isoDate) => {
    expect(getLiturgicalDay(isoDate).isFastDay).toBe(false);
  });

  test('fish is allowed on a Thursday of the Nativity Fast', () => {
    expect(getLiturgicalDay('2027-12-02').isFishAllowed).toBe(true);
  });

  test.each([
    ['a Wednesday of the Nativity Fast', '2027-12-01'],
    ['a Paramoun', '2028-01-06'],
    ['a Thursday of Lent', '2027-03-11'],
  ])('fish is not allowed on %s', (_description, isoDate) => {
    expect(getLiturgicalDay(isoDate).isFishAllowed).toBe(false);
  });
});

describe('seasons', () => {
  test.each([
    ['2027-01-05', 'kiahk', 'kiahk'],
    ['2027-01-06', 'nativityFast', 'annual'],
    ['2027-01-14', 'nativity', 'festive'],
    ['2027-01-20', 'theophany', 'festive'],
    ['2027-02-06', 'annual', 'annual'],
    ['2027-02-22', 'jonah', 'lenten'],
    ['2027-02-25', 'jonah', 'annual'],
    ['2027-03-19', 'cross', 'shaanini'],
    ['2027-04-07', 'greatLent', 'festive'],
    ['2027-04-23', 'greatLent', 'lenten'],
    ['2027-04-24', 'greatLent', 'annual'],
    ['2027-04-25', 'palmSunday', 'shaanini'],
    ['2027-04-26', 'holyWeek', 'paschal'],
    ['2027-06-20', 'holyFifty', 'festive'],
    ['2027-07-06', 'apostles', 'festive'],
    ['2027-08-22', 'stMary', 'annual'],
    ['2027-09-27', 'nayrouz', 'festive'],
  ])('%s is in the season "%s" and has the tune "%s"', (isoDate, season, tune) => {
    expect(getLiturgicalDay(isoDate)).toMatchObject({ season, tune });
  });

  test('a week of Lent ends on its Sunday', () => {
    expect(getLiturgicalDay('2027-03-14').seasonWeek).toBe(1);
    expect(getLiturgicalDay('2027-03-15').seasonWeek).toBe(2);
  });
});
