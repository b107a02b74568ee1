import fc from 'fast-check';

import {
  EMPTY_PROGRESS,
  listMemorisedMarks,
  listUnsentMarks,
  mergeLocalMarks,
  mergeServerMarks,
  recordMark,
  redateFutureMarks,
} from '../progress';

function buildMark(updatedAtMs, fields = {}) {
  const mark = { hymnId: 'agios', seasonId: 'annual', memorised: true, reviewCount: 0 };
  return { ...mark, updatedAt: new Date(updatedAtMs), ...fields };
}

function buildProgress(...marks) {
  return mergeLocalMarks(EMPTY_PROGRESS, marks);
}

describe('mergeServerMarks', () => {
  test('a newer un-marking from the server replaces the mark on the phone', () => {
    const serverMark = buildMark(2, { memorised: false });

    const progress = mergeServerMarks(buildProgress(buildMark(1)), [serverMark]);

    expect(progress).toEqual({ marks: { agios: serverMark }, unsentHymnIds: [] });
  });

  test('a newer un-marking on the phone waits to be sent', () => {
    const localMark = buildMark(2, { memorised: false });

    const progress = mergeServerMarks(buildProgress(localMark), [buildMark(1)]);

    expect(listUnsentMarks(progress)).toEqual([localMark]);
  });

  test('a mark that the server already holds is not sent again', () => {
    const progress = mergeServerMarks(buildProgress(buildMark(1)), [buildMark(1)]);

    expect(progress.unsentHymnIds).toEqual([]);
  });
});

describe('syncing three phones', () => {
  const markArbitrary = fc.record({
    hymnId: fc.constantFrom('agios', 'golgotha', 'epouro'),
    seasonId: fc.constant('annual'),
    memorised: fc.boolean(),
    reviewCount: fc.nat(2),
    updatedAt: fc.nat(4).map((timeMs) => new Date(timeMs)),
  });
  const marksByPhoneArbitrary = fc.array(fc.array(markArbitrary), { minLength: 3, maxLength: 3 });
  const roundArbitrary = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  const syncOrderArbitrary = fc
    .tuple(fc.array(fc.nat(2)), roundArbitrary, roundArbitrary)
    .map((phoneIndexes) => phoneIndexes.flat());

  function runSyncs(marksByPhone, syncOrder) {
    const phones = marksByPhone.map((marks) => buildProgress(...marks));
    const serverMarks = {};
    for (const phoneIndex of syncOrder) {
      const progress = mergeServerMarks(phones[phoneIndex], Object.values(serverMarks));
      const sentMarks = listUnsentMarks(progress);
      for (const mark of sentMarks) serverMarks[mark.hymnId] = mark;
      phones[phoneIndex] = mergeServerMarks(progress, sentMarks);
    }
    return { phones, serverMarks };
  }

  test('the order of syncs does not change the result', () => {
    fc.assert(
      fc.property(marksByPhoneArbitrary, syncOrderArbitrary, syncOrderArbitrary, (marks, a, b) => {
        expect(runSyncs(marks, a)).toEqual(runSyncs(marks, b));
      }),
    );
  });

  test('every phone ends with the marks of the server and nothing unsent', () => {
    fc.assert(
      fc.property(marksByPhoneArbitrary, syncOrderArbitrary, (marks, syncOrder) => {
        const { phones, serverMarks } = runSyncs(marks, syncOrder);
        expect(phones).toEqual(Array(3).fill({ marks: serverMarks, unsentHymnIds: [] }));
      }),
    );
  });

  test('no mark is newer than the one that the server ends with', () => {
    fc.assert(
      fc.property(marksByPhoneArbitrary, syncOrderArbitrary, (marks, syncOrder) => {
        const { serverMarks } = runSyncs(marks, syncOrder);
        const isNewer = (mark) => mark.updatedAt > serverMarks[mark.hymnId].updatedAt;
        expect(marks.flat().filter(isNewer)).toEqual([]);
      }),
    );
  });
});

test('a phone whose clock is behind can still un-mark a hymn', () => {
  const unmarking = buildMark(0, { memorised: false });

  const progress = recordMark(buildProgress(buildMark(5000)), unmarking, new Date(1000));

  expect(progress.marks.agios).toEqual(buildMark(5001, { memorised: false }));
});

test('an unsent mark dated years ahead takes the corrected time', () => {
  const now = new Date('2027-01-09');

  const progress = redateFutureMarks(buildProgress(buildMark(Date.parse('2040-01-01'))), now);

  expect(progress.marks.agios.updatedAt).toEqual(now);
});

describe('listMemorisedMarks', () => {
  const marks = { agios: buildMark(1) };

  test('a moved hymn counts in its present season', () => {
    expect(listMemorisedMarks(marks, { agios: 'kiahk' })).toMatchObject([{ seasonId: 'kiahk' }]);
  });

  test('a hymn that left the course does not count', () => {
    expect(listMemorisedMarks(marks, { agios: null })).toEqual([]);
  });

  test('an un-marked hymn does not count', () => {
    expect(listMemorisedMarks({ agios: buildMark(1, { memorised: false }) }, {})).toEqual([]);
  });
});
