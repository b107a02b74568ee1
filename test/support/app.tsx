import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { Profiler } from 'react';

import { AppRoot } from '@/AppRoot';
import { NativePdfViewer } from '@/components/hymns/NativePdfViewer';
import { createDevServices } from '@/dev/createDevServices';

import { asyncStorageModule } from './fakes/asyncStorage';
import { fileSystemModule } from './fakes/fileSystem';
import { setDeviceLocale } from './fakes/localization';
import { proxiedAddress, proxy } from './network';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');

export const ROUTE_FILES = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file}`);

const routes = Object.assign((file) => jest.requireActual(path.join(APP_DIRECTORY, file)), {
  keys: () => ROUTE_FILES,
});

let runningApp;
let commitCount = 0;

/** Starts the real app at `location`, signed in as `account` if one is given. */
export async function launchApp(location = '/', { account, language } = {}) {
  if (language) setDeviceLocale({ languageCode: language });
  const services = {
    ...createDevServices(proxiedAddress, getReactNativePersistence(asyncStorageModule)),
    PdfViewer: NativePdfViewer,
    documentDirectoryUri: fileSystemModule.Paths.document.uri,
  };
  runningApp = { services };
  if (account) await signInWithEmailAndPassword(services.auth, account.email, account.password);

  runningApp.view = render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <AppRoot services={services} routes={routes} location={location} />
    </Profiler>,
  );
  await screen.findAllByRole('button');
  return services;
}

/** Ends the app as the system would. What it stored on the phone stays. */
export async function closeApp() {
  if (!runningApp) return;
  const { services, view } = runningApp;
  runningApp = undefined;
  view?.unmount();
  await deleteApp(services.auth.app);
  proxy.closeConnections();
}

export async function restartApp(location = '/') {
  await closeApp();
  return launchApp(location);
}

export function getCommitCount() {
  return commitCount;
}

export function openRoute(location) {
  act(() => router.navigate(location));
}

/** Waits for an enabled control with this accessible name and presses it. */
export async function pressControl(name, role = 'button') {
  await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(screen.getByRole(role, { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until no skeleton is left on the screen. */
export function waitForContent(loadingLabel = 'Loading') {
  // A failed matcher on elements prints their whole fiber tree, which takes seconds.
  return waitFor(() => expect(screen.queryAllByLabelText(loadingLabel).length).toBe(0));
}
