import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import ar from '@/constants/locales/ar.json';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/seed/accounts';
import {
  launchApp,
  openRoute,
  pressControl,
  ROUTE_FILES,
  waitForContent,
} from '@/test/support/app';
import { admin, backendAddress } from '@/test/support/backend';

const ROUTE_PATTERNS = ROUTE_FILES.filter((file) => !file.endsWith('_layout.tsx')).map(
  (file) => file.replace(/^\.|\/\(tabs\)|(\/index)?\.tsx$/g, '') || '/',
);

async function findFirstId(query) {
  return (await query.limit(1).get()).docs[0].id;
}

/** Fills each parameter of a route from the segment before it, such as `movies/[id]`. */
async function resolveRoutePaths() {
  const reports = admin.firestore.collection('reports');
  const parameters = {
    content: 'sermons',
    legal: 'privacy',
    news: await findFirstId(
      admin.firestore.collection('newsItems').where('source', '==', 'editor'),
    ),
    reports: await findFirstId(reports.where('status', '==', 'published')),
  };
  for (const name of [
    'channels',
    'forums',
    'hymns',
    'movies',
    'seasons',
    'series',
    'sermons',
    'stations',
    'threads',
  ]) {
    parameters[name] = await findFirstId(admin.firestore.collection(name));
  }

  return ROUTE_PATTERNS.map((pattern) => {
    const segments = [];
    for (const segment of pattern.split('/')) {
      segments.push(segment.startsWith('[') ? parameters[segments.at(-1)] : segment);
    }
    if (segments.includes(undefined)) throw new Error(`No parameter value for route ${pattern}`);
    return segments.join('/');
  });
}

function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

function describeScreen(path) {
  const [firstControl] = screen.getAllByRole('button');
  return {
    path,
    direction: getLayoutDirection(firstControl),
    hasArabicLabels: screen.queryAllByRole('button', { name: /[ء-ي]/ }).length > 0,
    unlabelledControlCount:
      screen.getAllByRole('button').length - screen.getAllByRole('button', { name: /\S/ }).length,
    hasCrashed: screen.queryByText(ar.navigation.crashed.title) !== null,
    isNotFound: screen.queryByText(ar.navigation.notFound.title) !== null,
  };
}

test('with the Arabic setting every screen opens right to left', async () => {
  await promisify(execFile)(
    'tsx',
    ['test/support/seedCommand.ts', JSON.stringify(backendAddress)],
    { env: process.env },
  );
  await launchApp('/editor', {
    language: 'ar',
    account: { ...TEST_LOGINS.editor, password: TEST_PASSWORD },
  });
  await screen.findByText(ar.editor.title);

  for (const path of await resolveRoutePaths()) {
    act(() => router.dismissTo('/community'));
    openRoute(path);
    await waitForContent(ar.common.loading);

    expect(describeScreen(path)).toEqual({
      path,
      direction: 'rtl',
      hasArabicLabels: true,
      unlabelledControlCount: 0,
      hasCrashed: false,
      isNotFound: path === '/+not-found',
    });
  }
}, 300_000);

test('the language toggle mirrors the open screen without a restart', async () => {
  await launchApp('/community');
  expect(getLayoutDirection(screen.getByRole('tab', { name: 'Daily' }))).toBe('ltr');

  await pressControl('عربي');

  expect(getLayoutDirection(screen.getByRole('tab', { name: 'اليوم' }))).toBe('rtl');
});
