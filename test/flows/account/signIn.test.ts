import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { closeApp, launchApp, pressControl, typeText } from '@/test/support/app';
import { admin, createMember, readDocument } from '@/test/support/backend';
import { setDeviceLocale } from '@/test/support/fakes/localization';
import { readAuthMail, submitSignIn } from '@/test/support/fixtures/account';
import { goOffline, proxy, waitForNetworkIdle } from '@/test/support/network';

// The Auth emulator keeps its list of mail between tests, so each test needs its own address.
function buildCredentials() {
  return { email: `${crypto.randomUUID()}@naqous.example`, password: 'long-password' };
}

async function readProfile({ email }) {
  const { uid } = await admin.auth.getUserByEmail(email);
  return readDocument(`users/${uid}`);
}

/**
 * Waits for the reads of the launch. During other reads the Firestore emulator can deliver a new
 * profile after a newer snapshot that lacks it, and the SDK then ignores the profile as outdated.
 */
async function openAccount() {
  const services = await launchApp('/account');
  await screen.findByText('No readings for this day', { includeHiddenElements: true });
  await waitForNetworkIdle();
  return services;
}

async function openSignIn() {
  await openAccount();
  await pressControl('Sign in');
}

async function fillSignUp({ email, password }) {
  const services = await openAccount();
  await pressControl('Create an account');
  await typeText('Display name', 'Bishoy');
  await typeText('E-mail', email);
  await typeText('Password', password);
  return services;
}

async function submitSignUp() {
  await pressControl(/I accept the terms/, 'checkbox');
  await pressControl('Create my account');
}

function findSignOutButton() {
  return screen.findByRole('button', { name: 'Sign out' });
}

describe('signing in', () => {
  test('returns to the account screen with the display name', async () => {
    await openSignIn();

    await submitSignIn(await createMember());

    expect(await screen.findByText('Mariam')).toBeOnTheScreen();
  });

  test("shows a wrong password inline in the user's language", async () => {
    const { email } = await createMember();
    await launchApp('/account/sign-in', { language: 'ar' });

    await typeText('البريد الإلكتروني', email);
    await typeText('كلمة المرور', 'wrong-password');
    await pressControl('تسجيل الدخول');

    expect(
      await screen.findByText('البريد الإلكتروني أو كلمة المرور غير صحيحة.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['the phone is offline', goOffline],
    ['Auth is unreachable', () => proxy.setMode('cut')],
  ])('says "No connection" when %s', async (_description, breakConnection) => {
    await openSignIn();
    breakConnection();

    await submitSignIn(await createMember());

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('asks an account without a profile to finish its sign-up', async () => {
    const credentials = buildCredentials();
    await admin.auth.createUser(credentials);
    await openSignIn();
    await submitSignIn(credentials);

    await typeText('Display name', 'Bishoy');
    await pressControl(/I accept the terms/, 'checkbox');
    await pressControl('Finish');

    expect(await screen.findByText('Bishoy')).toBeOnTheScreen();
  });
});

describe('the sign-in prompt', () => {
  beforeEach(async () => {
    await launchApp('/community');
    await pressControl('Send news from your church');
    await pressControl('Sign in');
  });

  test('continues the action after sign-in', async () => {
    await submitSignIn(await createMember());

    expect(await screen.findByRole('heading', { name: 'New report' })).toBeOnTheScreen();
  });

  test('drops the action when the user goes back', async () => {
    await pressControl('Back');
    await pressControl('Account');
    await pressControl('Sign in');

    await submitSignIn(await createMember());

    expect(await findSignOutButton()).toBeOnTheScreen();
  });
});

describe('resetting a password', () => {
  async function requestReset(email) {
    await openSignIn();
    await typeText('E-mail', email);
    await pressControl('Forgot your password?');
    await pressControl('Send the link');
  }

  test('mails a link to the address in the form', async () => {
    const { email } = await createMember();

    await requestReset(email);

    await screen.findByText('Check your e-mail');
    expect(await readAuthMail()).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  test('ignores the return key while the request is pending', async () => {
    const { email } = await createMember();
    const countMail = async () =>
      (await readAuthMail()).filter((mail) => mail.email === email).length;
    await openSignIn();
    await typeText('E-mail', email);
    await pressControl('Forgot your password?');
    proxy.setMode('responsesDropped');
    await pressControl('Send the link');
    await waitFor(async () => expect(await countMail()).toBe(1));

    await act(async () => fireEvent(screen.getByLabelText('E-mail'), 'submitEditing'));

    await waitForNetworkIdle();
    expect(await countMail()).toBe(1);
  });

  test('does not reveal that an address has no account', async () => {
    await requestReset('nobody@naqous.example');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('signing up', () => {
  test("creates a profile with the device's language and region", async () => {
    const credentials = buildCredentials();
    setDeviceLocale({ regionCode: 'CA' });
    await fillSignUp(credentials);

    await submitSignUp();

    await findSignOutButton();
    expect(await readProfile(credentials)).toMatchObject({
      displayName: 'Bishoy',
      lang: 'en',
      country: 'CA',
    });
  });

  test('sends one verification mail', async () => {
    const credentials = buildCredentials();
    await fillSignUp(credentials);

    await submitSignUp();

    await screen.findByText('Confirm your e-mail');
    await waitFor(async () => {
      const mail = (await readAuthMail()).filter(({ email }) => email === credentials.email);
      expect(mail).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);
    });
  });

  test('requires accepting the terms', async () => {
    await fillSignUp(buildCredentials());

    await pressControl('Create my account');

    expect(await screen.findByText('Accept the terms to continue.')).toBeOnTheScreen();
  });

  test('keeps the form while the terms are read', async () => {
    await fillSignUp(buildCredentials());

    await pressControl('Read the terms', 'link');
    await screen.findByText('What is not allowed');
    await pressControl('Back');

    expect(await screen.findByDisplayValue('Bishoy')).toBeOnTheScreen();
  });

  test('keeps the form while the sign-in tab is shown', async () => {
    await fillSignUp(buildCredentials());

    await pressControl('I have an account', 'tab');
    await screen.findByText('Forgot your password?');
    await pressControl("I'm new here", 'tab');

    expect(await screen.findByDisplayValue('Bishoy')).toBeOnTheScreen();
  });

  test('is not abandoned without a question', async () => {
    await fillSignUp(buildCredentials());

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks for the country when the device has no region', async () => {
    const credentials = buildCredentials();
    setDeviceLocale({ regionCode: null });
    await fillSignUp(credentials);

    await pressControl('Country');
    await typeText('Search all countries', 'nether');
    await pressControl('Netherlands');
    await submitSignUp();

    await findSignOutButton();
    expect(await readProfile(credentials)).toMatchObject({ country: 'NL' });
  });

  test("refuses another member's address", async () => {
    const { email } = await createMember();
    await fillSignUp({ email, password: 'another-password' });

    await submitSignUp();

    expect(await screen.findByText(/This e-mail already has an account/)).toBeOnTheScreen();
  });

  test('succeeds when it is submitted again after a lost response', async () => {
    const credentials = buildCredentials();
    await fillSignUp(credentials);
    proxy.setMode('responsesDropped');
    await submitSignUp();
    await waitFor(() => admin.auth.getUserByEmail(credentials.email));
    proxy.setMode('open');
    await screen.findByText('No connection');

    await pressControl('Create my account');

    expect(await findSignOutButton()).toBeOnTheScreen();
  });

  test('completes on the next launch when the app closed before the profile existed', async () => {
    const credentials = buildCredentials();
    const { auth } = await fillSignUp(credentials);
    auth.beforeAuthStateChanged(() => proxy.setMode('stalled'));
    await submitSignUp();
    await waitFor(() => expect(auth.currentUser).not.toBeNull());
    await closeApp();
    expect(await readProfile(credentials)).toBeUndefined();

    proxy.setMode('open');
    await launchApp('/account');

    expect(await screen.findByText('Bishoy')).toBeOnTheScreen();
  });
});
