import { screen, waitFor } from '@testing-library/react-native';

import { withdrawReport } from '@/functions/src/reports/retractReport';
import { rejectReport } from '@/functions/src/reports/reviewReport';
import { launchApp, openRoute, pressControl, restartApp, typeText } from '@/test/support/app';
import { createEditor, createMember } from '@/test/support/backend';
import { createComment, readMessageTexts } from '@/test/support/fixtures/forums';
import {
  createPublishedReport,
  createSubmittedReport,
  fetchAsGuest,
  MEDIA_CONTENT,
} from '@/test/support/fixtures/reports';
import { goOffline } from '@/test/support/network';
import { serverContext } from '@/test/support/server';

let author;
beforeEach(async () => {
  author = await createMember({ displayName: 'Mariam' });
});

async function openPublishedReport(account, overrides) {
  const report = await createPublishedReport(author, overrides);
  await launchApp(`/reports/${report.id}`, { account });
  await screen.findByRole('heading', { name: report.title });
  return report;
}

async function openReview() {
  const report = await createSubmittedReport(author);
  await launchApp('/editor/reports', { account: await createEditor() });
  await pressControl(new RegExp(report.title));
  await screen.findByRole('button', { name: 'Publish' });
  return report;
}

async function sendComment(text) {
  await screen.findByRole('button', { name: 'Send' });
  await typeText('Write a comment', text);
  await pressControl('Send');
}

function waitForComments(expectedTexts) {
  return waitFor(async () => expect(await readMessageTexts('comments')).toEqual(expectedTexts));
}

describe('the editor', () => {
  test('previews the unpublished photo', async () => {
    await openReview();

    const [{ uri }] = (await screen.findByLabelText('Photo of the report')).props.source;

    expect(await (await fetchAsGuest(uri)).text()).toBe(MEDIA_CONTENT);
  });

  test('publishes a report, which then opens from News / Reports', async () => {
    const report = await openReview();
    await pressControl('Publish');
    await pressControl('Publish now');
    await screen.findByText('Nothing to review');

    openRoute('/news');
    await pressControl('Reports');
    await pressControl(new RegExp(report.title));

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('is asked before leaving discards a typed reject reason', async () => {
    await openReview();
    await pressControl('Reject');
    await typeText('Reason', 'Out of focus');
    await pressControl('Close');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('is told when another editor decided first', async () => {
    const report = await openReview();
    await rejectReport(serverContext, { reportId: report.id, reason: 'Out of focus' });

    await pressControl('Publish');
    await pressControl('Publish now');

    expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
    expect(await screen.findByText('Out of focus')).toBeOnTheScreen();
  });

  test('does not find a withdrawn report in the queue', async () => {
    const report = await createSubmittedReport(author);
    await withdrawReport(serverContext, { reportId: report.id }, author);

    await launchApp('/editor/reports', { account: await createEditor() });

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('unpublishes a report', async () => {
    await openPublishedReport(await createEditor());

    await pressControl('Unpublish report');
    await pressControl('Unpublish');

    expect(await screen.findByText('Report not available')).toBeOnTheScreen();
  });
});

describe('the author', () => {
  test('sees her latest report on Community', async () => {
    await createPublishedReport(author);

    await launchApp('/community', { account: author });

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  test('sees a new status on returning to Community', async () => {
    const report = await createSubmittedReport(author);
    await launchApp('/community', { account: author });
    await screen.findByText(report.title);
    await pressControl('Learn', 'tab');
    await rejectReport(serverContext, { reportId: report.id, reason: 'Out of focus' });

    await pressControl('Community', 'tab');

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  });

  test('does not find a withdrawn report in a list that was saved earlier', async () => {
    const report = await createPublishedReport(author);
    await launchApp('/news?section=reports', { account: author });
    await screen.findByText(report.title);
    await restartApp(`/reports/${report.id}`);
    await pressControl('Withdraw report');
    await pressControl('Withdraw');
    await screen.findByText('Report withdrawn');

    await restartApp('/news?section=reports');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  test('can neither share nor comment on a report that is not published', async () => {
    const report = await createSubmittedReport(author);

    await launchApp(`/reports/${report.id}`, { account: author });

    await screen.findByText('Submitted');
    expect(screen.queryByText('Share')).toBeNull();
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });

  test('withdraws her published report', async () => {
    await openPublishedReport(author);

    await pressControl('Withdraw report');
    await pressControl('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('is told when a withdrawal fails', async () => {
    await openPublishedReport(author);
    await pressControl('Withdraw report');
    goOffline();

    await pressControl('Withdraw');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

test('another member cannot open a report that is not published', async () => {
  const report = await createSubmittedReport(author);

  await launchApp(`/reports/${report.id}`, { account: await createMember() });

  expect(await screen.findByText('Report not available')).toBeOnTheScreen();
});

test('a guest sees the name of a reporter who chose to show it', async () => {
  await openPublishedReport(undefined, { isNameShown: true });

  expect(screen.getByText('Mariam')).toBeOnTheScreen();
});

describe('comments', () => {
  test('appear live for a guest', async () => {
    const report = await openPublishedReport();

    await createComment({ reportId: report.id, userId: author.id, text: 'Congratulations' });

    expect(await screen.findByText('Congratulations')).toBeOnTheScreen();
  });

  test('the author of an anonymous report is warned first, and declining sends nothing', async () => {
    await openPublishedReport(author);
    await sendComment('I was there');
    await screen.findByText('Comments carry your name');

    await pressControl('Cancel');

    expect(await screen.findByDisplayValue('I was there')).toBeOnTheScreen();
    expect(await readMessageTexts('comments')).toEqual([]);
  });

  test('accepting the warning sends the comment', async () => {
    await openPublishedReport(author);
    await sendComment('I was there');

    await pressControl('Comment with my name');

    await waitForComments(['I was there']);
  });

  test('another member comments without a warning', async () => {
    await openPublishedReport(await createMember());

    await sendComment('Congratulations');

    await waitForComments(['Congratulations']);
  });
});
