import { exportContent } from '@/functions/src/content/exportContent';
import { admin, saveContent } from '@/test/support/backend';
import { importCsv, listItems, SERMON_HEADER } from '@/test/support/fixtures/content';

const FIRST_ROW = 'Hope,Markos,Prayer,https://example.org/1.mp3,60,2020-12-31';
const SECOND_ROW = FIRST_ROW.replace('1.mp3', '2.mp3');
const FORM_SERMON = {
  id: 'from-form',
  title: 'Hope',
  lang: 'en',
  speakerId: 'markos',
  topic: 'prayer',
  audioUrl: 'https://example.org/1.mp3',
  durationSec: 1,
  publishedAt: '2020-12-31',
};

function importSermons(...rows) {
  return importCsv('sermons', [SERMON_HEADER, ...rows].join('\n'));
}

beforeEach(async () => {
  await saveContent('speakers', [{ id: 'markos', name: 'Markos', nameAr: 'مرقس' }]);
  await saveContent('topics', [{ id: 'prayer', name: 'Prayer' }]);
});

test('a row updates the sermon that was entered in the form', async () => {
  await saveContent('sermons', [FORM_SERMON]);

  await importSermons(FIRST_ROW);

  expect(await listItems('sermons')).toEqual([{ ...FORM_SERMON, durationSec: 60 }]);
});

test('a row does not update a form sermon that has since been given another title', async () => {
  await saveContent('sermons', [FORM_SERMON]);
  await saveContent('sermons', [{ ...FORM_SERMON, title: 'Faith' }]);

  expect(await importSermons(FIRST_ROW)).toMatchObject({ newRowNumbers: [2] });
});

test('a title corrected both in the form and in the file adds no sermon', async () => {
  await importSermons(FIRST_ROW.replace('Hope', 'Hop'));
  const [sermon] = await listItems('sermons');
  await saveContent('sermons', [{ ...sermon, title: 'Hope' }]);

  expect(await importSermons(FIRST_ROW)).toMatchObject({ unchangedCount: 1 });
});

test("a row with the speaker's name in the other language is the same sermon", async () => {
  await importSermons(FIRST_ROW);

  const result = await importSermons(FIRST_ROW.replace('Markos', 'مرقس'));

  expect(result).toMatchObject({ unchangedCount: 1 });
});

test('a row matches the episode that aired at the same instant', async () => {
  await saveContent('stations', [{ id: 'a', name: 'Youth', streamUrl: 'https://example.org/a' }]);
  await saveContent('episodes', [
    { ...FORM_SERMON, stationId: 'a', airedAt: new Date('2020-12-31T18:00:00Z') },
  ]);

  const result = await importCsv(
    'episodes',
    'station,title,audio_url,duration,date\nYouth,Hope,https://example.org/1.mp3,1,2020-12-31 20:00',
  );

  expect(result).toMatchObject({ unchangedCount: 1 });
});

describe('two sermons with the same title, speaker and date', () => {
  beforeEach(() => importSermons(FIRST_ROW, SECOND_ROW));

  test('are both stored', async () => {
    expect(await listItems('sermons')).toHaveLength(2);
  });

  test('are unchanged when their rows swap positions', async () => {
    expect(await importSermons(SECOND_ROW, FIRST_ROW)).toMatchObject({ unchangedCount: 2 });
  });

  test('are not overwritten by a file that has only the second', async () => {
    expect(await importSermons(SECOND_ROW)).toMatchObject({ unchangedCount: 1 });
  });
});

test('a second recording inserted above an imported sermon does not replace it', async () => {
  await importSermons(FIRST_ROW);

  const result = await importSermons(SECOND_ROW, FIRST_ROW);

  expect(result).toMatchObject({ newRowNumbers: [2], unchangedCount: 1 });
});

describe('two speakers with the same name', () => {
  beforeEach(() => saveContent('speakers', [{ id: 'namesake', name: 'Markos' }]));

  test('make a row without an id ambiguous', async () => {
    const { refusals } = await importCsv('speakers', 'name,rank\nMarkos,bishop');

    expect(refusals).toMatchObject([{ field: 'name', reason: 'ambiguousReference' }]);
  });

  test('keep their own sermons through an export and an import', async () => {
    await saveContent('sermons', [FORM_SERMON, { ...FORM_SERMON, id: 'b', speakerId: 'namesake' }]);

    const result = await importCsv('sermons', await exportContent(admin.firestore, 'sermons'));

    expect(result).toMatchObject({ unchangedCount: 2 });
  });
});

test('of two rows that name one speaker in two languages the second is refused', async () => {
  const { refusals } = await importCsv('speakers', 'name,rank\nMarkos,bishop\nمرقس,priest');

  expect(refusals).toMatchObject([{ rowNumber: 3, reason: 'repeatedRow', value: '2' }]);
});
