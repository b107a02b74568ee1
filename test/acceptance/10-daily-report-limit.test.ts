import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, typeText } from '@/test/support/app';
import { createMember } from '@/test/support/backend';
import { attachPhoto } from '@/test/support/fixtures/reportComposer';
import { createSubmittedReport, readReports } from '@/test/support/fixtures/reports';

test('a sixth report in a day gets the daily-limit message and stays a draft', async () => {
  const member = await createMember();
  for (let count = 0; count < 5; count += 1) await createSubmittedReport(member);
  await launchApp('/reports/new', { account: member });
  await typeText('Title', 'The sixth report');
  await attachPhoto();

  await pressControl('Submit');

  await screen.findByText('Draft, not sent');
  expect(screen.getByText(/daily limit of 5 reports.+on \w+day after \d+:\d\d/)).toBeOnTheScreen();
  expect(await readReports()).toHaveLength(5);
});
