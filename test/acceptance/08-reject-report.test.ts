import { screen } from '@testing-library/react-native';

import { closeApp, launchApp, pressControl, typeText } from '@/test/support/app';
import { createEditor, createMember } from '@/test/support/backend';
import { storedTexts } from '@/test/support/fakes/asyncStorage';
import { createSubmittedReport, readReports } from '@/test/support/fixtures/reports';

let member;
beforeEach(async () => {
  member = await createMember();
  await createSubmittedReport(member, { title: 'A new bell' });
  await launchApp('/editor/reports', { account: await createEditor() });
  await pressControl(/A new bell/);
  await pressControl('Reject');
});

test('rejecting a report without a reason is blocked', async () => {
  await pressControl('Reject report');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(await readReports()).toMatchObject([{ status: 'submitted' }]);
});

test('the member sees "Rejected" and the reason that the editor gave', async () => {
  await typeText('Reason', 'The photo is out of focus.');
  await pressControl('Reject report');
  await screen.findByText('Nothing to review');

  await closeApp();
  storedTexts.clear();
  await launchApp('/reports/mine', { account: member });

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('The photo is out of focus.')).toBeOnTheScreen();
});
