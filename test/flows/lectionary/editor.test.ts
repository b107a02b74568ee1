import { screen } from '@testing-library/react-native';

import { toLocalIsoDate } from '@/domain/calendar/isoDate';
import { getLectionaryKey } from '@/domain/calendar/lectionaryKey';
import { launchApp, openRoute, pressControl } from '@/test/support/app';
import { createEditor, readDocument } from '@/test/support/backend';
import { pickDateTime } from '@/test/support/fakes/dateTimePicker';
import { setPickedDocument } from '@/test/support/fakes/documentPicker';
import {
  buildLectionaryCsv,
  importAllFiles,
  importLines,
  saveDailyEntries,
} from '@/test/support/fixtures/daily';
import { goOffline } from '@/test/support/network';

const today = toLocalIsoDate(new Date());

async function launchAsEditor() {
  await launchApp('/editor/readings', { account: await createEditor() });
}

async function chooseLectionaryFile(lines) {
  await pressControl(/^Lectionary/);
  setPickedDocument('lectionary.csv', buildLectionaryCsv('lectionary', lines));
  await pressControl('Choose a CSV file');
}

async function chooseRange(firstDay, lastDay) {
  await pressControl(/First day/);
  await pickDateTime(firstDay);
  await pressControl(/Last day/);
  await pickDateTime(lastDay);
}

test('the dry run names a refused row and stores nothing', async () => {
  await launchAsEditor();

  await chooseLectionaryFile(['annual:1:1,Matins,Psalm,Ps 1:1', 'annual:1:2,Matins,Psalm,Ps']);

  expect(await screen.findByText('Row 3 · reference')).toBeOnTheScreen();
  expect(await readDocument('lectionaryStatus/sources')).toBeUndefined();
});

test('an imported lectionary gives today its verse', async () => {
  await importLines('books');
  await importLines('bible-en');
  await launchAsEditor();
  await chooseLectionaryFile([`${getLectionaryKey(today)},Liturgy,Psalm,Ps 23:1`]);
  await pressControl('Import 1 row');
  await screen.findByText('Import finished');

  openRoute('/');

  expect(await screen.findByText('The Lord is my shepherd')).toBeOnTheScreen();
});

test('each file shows how many of its rows are imported', async () => {
  await importLines('books');

  await launchAsEditor();

  expect(await screen.findByText('3 rows imported')).toBeOnTheScreen();
  expect(screen.getAllByText('Not imported yet')).toHaveLength(4);
});

test('a passage without text is listed with its Bible', async () => {
  await saveDailyEntries([{ date: today, readings: [{ label: 'Prophecy', ref: 'Tobit 1:1' }] }]);

  await launchAsEditor();

  expect(await screen.findByText('Tobit 1:1')).toBeOnTheScreen();
  expect(screen.getByText(/English Bible · /)).toBeOnTheScreen();
});

describe('filling a range', () => {
  beforeEach(async () => {
    await importAllFiles();
    await launchAsEditor();
  });

  test('a range longer than one request is filled through its last day', async () => {
    await chooseRange('2021-02-01', '2021-03-04');

    await pressControl('Fill these days');

    expect(await screen.findByText('1 day updated')).toBeOnTheScreen();
  });

  test('a range that ends before it starts cannot be filled', async () => {
    await chooseRange('2021-03-04', '2021-03-03');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fill these days' })).toBeDisabled();
  });

  test('filling offline says "No connection"', async () => {
    await screen.findByText('Fill more days');
    goOffline();

    await pressControl('Fill these days');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});
