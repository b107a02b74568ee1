import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/accounts';
import type { Scene, SceneControls } from '../scene';

const SIGN_IN_PATH = '/account/sign-in';
const SIGN_UP_PATH = '/account/sign-in?mode=signUp';
const TEAM = { path: '/editor/team', login: 'editor' } as const;

/** Makes expo-localization report a language without a region. */
async function openSignUpWithoutRegion({ page, language, openRoute }: SceneControls) {
  await page.evaluate(`Object.defineProperty(navigator, 'languages', { value: ['${language}'] })`);
  await openRoute(SIGN_UP_PATH);
}

export const scenes: Scene[] = [
  { name: 'account-guest', path: '/account' },
  { name: 'account-member', path: '/account', login: 'otherMember' },
  { name: 'account-editor', path: '/account', login: 'editor' },
  { name: 'account-banned', path: '/account', login: 'bannedMember' },
  { name: 'account-offline', path: '/account', login: 'member', network: 'offline' },
  {
    name: 'account-end',
    path: '/account',
    login: 'member',
    prepare: ({ page, t }) => page.getByText(t('account.deletion.action')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'account-rename',
    path: '/account',
    login: 'member',
    prepare: ({ pressControl, t }) => pressControl(t('account.rename.title')),
  },
  {
    name: 'account-deletion',
    path: '/account',
    login: 'member',
    prepare: ({ pressControl, t }) => pressControl(t('account.deletion.action')),
  },
  {
    name: 'account-sign-out-unsent',
    path: '/account',
    login: 'member',
    getStores: () => ({
      discussionDrafts: { 'threads/any': { messageId: 'draft', title: '', text: 'Amen' } },
    }),
    async prepare({ page, pressControl, t }) {
      await pressControl(t('account.signOut.action'));
      await page.getByText(t('account.signOut.unsentTitle')).waitFor();
    },
  },
  {
    name: 'account-sign-in-prompt',
    path: '/community',
    prepare: ({ pressControl, t }) => pressControl(t('reports.sendNews')),
  },
  { name: 'account-sign-in', path: SIGN_IN_PATH },
  {
    name: 'account-sign-in-error',
    path: SIGN_IN_PATH,
    async prepare({ page, pressControl, typeText, t }) {
      await typeText(t('account.fields.email'), 'mariam@naqous.example');
      await typeText(t('account.fields.password'), 'wrong-password');
      await pressControl(t('account.signIn.title'));
      await page.getByText(t('account.errors.wrongCredentials')).waitFor();
    },
  },
  {
    name: 'account-password-reset',
    path: SIGN_IN_PATH,
    prepare: ({ pressControl, t }) => pressControl(t('account.signIn.forgotPassword')),
  },
  {
    name: 'account-password-reset-sent',
    path: SIGN_IN_PATH,
    async prepare({ page, pressControl, typeText, t }) {
      await typeText(t('account.fields.email'), 'mariam@naqous.example');
      await pressControl(t('account.signIn.forgotPassword'));
      await pressControl(t('account.passwordReset.submit'));
      await page.getByText(t('account.passwordReset.sentTitle')).waitFor();
    },
  },
  { name: 'account-sign-up', path: SIGN_UP_PATH },
  {
    name: 'account-sign-up-errors',
    path: '/account',
    async prepare(controls) {
      await openSignUpWithoutRegion(controls);
      await controls.pressControl(controls.t('account.signUp.submit'));
    },
  },
  {
    name: 'account-sign-up-country',
    path: '/account',
    async prepare(controls) {
      await openSignUpWithoutRegion(controls);
      await controls.pressControl(controls.t('account.fields.chooseCountry'));
    },
  },
  {
    name: 'account-sign-up-unfinished',
    path: SIGN_IN_PATH,
    async prepare({ page, pressControl, typeText, server, t }) {
      const email = `bishoy-${crypto.randomUUID().slice(0, 4)}@naqous.example`;
      await server.auth.createUser({ email, password: TEST_PASSWORD });
      await typeText(t('account.fields.email'), email);
      await typeText(t('account.fields.password'), TEST_PASSWORD);
      await pressControl(t('account.signIn.title'));
      await page.getByText(t('account.completion.title')).waitFor();
    },
  },
  {
    name: 'account-push-banner',
    path: '/community',
    prepare: ({ page }) => page.evaluate(() => window.preview.services.pushService.emitMessage()),
  },
  { name: 'account-team', ...TEAM },
  { name: 'account-team-loading', ...TEAM, network: 'stalled' },
  { name: 'account-team-error', ...TEAM, network: 'failing' },
  { name: 'account-team-offline', ...TEAM, network: 'offline' },
  {
    name: 'account-team-grant-refused',
    ...TEAM,
    async prepare({ page, pressControl, typeText, t }) {
      await pressControl(t('account.team.grant.title'));
      await typeText(t('account.fields.email'), TEST_LOGINS.bannedMember.email);
      await pressControl(t('account.team.grant.submit'));
      await page.getByText(t('account.errors.emailNotVerified')).waitFor();
    },
  },
  {
    name: 'account-team-deletion',
    ...TEAM,
    async prepare({ pressControl, typeText, t }) {
      await pressControl(t('account.team.deletion.title'));
      await typeText(t('account.fields.email'), 'mariam@naqous.example');
      await pressControl(t('account.team.deletion.submit'));
    },
  },
];
