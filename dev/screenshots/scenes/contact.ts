import type { Scene, SceneControls } from '../scene';

const FORM = { path: '/contact', login: 'member' } as const;
const INBOX = { path: '/editor/messages', login: 'editor' } as const;

const DRAFTS = {
  ar: { subject: 'تسبحة كيهك', message: 'هل يمكن إضافة مدائح كيهك إلى دروس الألحان؟' },
  en: { subject: 'Kiahk praises', message: 'Could you add the Kiahk praises to the hymn course?' },
};

async function sendDraft({ language, pressControl, typeText, t }: SceneControls) {
  await typeText(t('contact.subject'), DRAFTS[language].subject);
  await typeText(t('contact.message'), DRAFTS[language].message);
  await pressControl(t('common.send'));
}

export const scenes: Scene[] = [
  { name: 'contact-guest', path: '/contact' },
  { name: 'contact-form', ...FORM },
  { name: 'contact-form-offline', ...FORM, network: 'offline', prepare: sendDraft },
  {
    name: 'contact-sent',
    ...FORM,
    async prepare(controls) {
      // A stored message would appear in the inbox scenes, which share this backend.
      await controls.page.route('**/sendContactMessage', (route) =>
        route.fulfill({ json: { result: '{}' } }),
      );
      await sendDraft(controls);
      await controls.page.getByText(controls.t('contact.sent.title')).waitFor();
    },
  },
  { name: 'contact-inbox', ...INBOX },
  {
    name: 'contact-inbox-message',
    ...INBOX,
    prepare: ({ pressControl }) => pressControl(/May our Sunday school/),
  },
  { name: 'contact-inbox-empty', ...INBOX, hasEmptyBackend: true },
  { name: 'contact-inbox-loading', ...INBOX, network: 'stalled' },
  { name: 'contact-inbox-error', ...INBOX, network: 'failing' },
  { name: 'contact-inbox-offline', ...INBOX, network: 'offline' },
];
