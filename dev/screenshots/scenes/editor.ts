import { contentTypeSchema } from '@/domain/content/contentTypes';

import type { Scene, SceneControls } from '../scene';

function defineScene(name: string, path: string, options: Partial<Scene> = {}): Scene {
  return { name: `editor-${name}`, path: `/editor${path}`, login: 'editor', ...options };
}

async function previewArticle({ t, language, typeText, pressControl }: SceneControls) {
  await typeText(
    t('editor.fields.title'),
    language === 'ar' ? 'جرس جديد لكنيسة القرية' : 'A new bell for the village church',
  );
  await typeText(
    t('editor.fields.body'),
    language === 'ar'
      ? 'اجتمع الشعب بعد القداس ليسمعوا دقته الأولى.'
      : 'The parish gathered after the liturgy to hear it ring.',
  );
  await pressControl(t('editor.form.preview'));
}

async function deleteItem({ t, page, pressControl }: SceneControls) {
  await pressControl(t('common.delete'));
  await page.getByText(t('editor.deletion.message')).waitFor();
  await pressControl(t('common.delete'));
  await page.getByText(t('editor.deletion.inUseTitle')).waitFor();
}

export const scenes: Scene[] = [
  defineScene('home', ''),
  defineScene('home-empty', '', { hasEmptyBackend: true }),
  defineScene('home-offline', '', { network: 'offline' }),
  defineScene('home-add', '', { prepare: ({ t, pressControl }) => pressControl(t('editor.add')) }),
  defineScene('list-sermons', '/content/sermons'),
  defineScene('list-news', '/content/newsItems'),
  defineScene('list-schedule', '/content/scheduleSlots'),
  defineScene('list-days', '/content/dailyEntries'),
  defineScene('list-empty', '/content/hymns', { hasEmptyBackend: true }),
  defineScene('list-loading', '/content/hymns', { network: 'stalled' }),
  defineScene('list-error', '/content/hymns', { network: 'failing' }),
  ...contentTypeSchema
    .exclude(['dailyEntries'])
    .options.map((type) => defineScene(`new-${type}`, `/content/${type}/new`)),
  defineScene('form-day', '/content/dailyEntries/2030-01-07_en'),
  defineScene('form-sermon', '/content/sermons/spiritual-life-3'),
  defineScene('form-offline', '/content/sermons/spiritual-life-3', { network: 'offline' }),
  defineScene('form-errors', '/content/sermons/new', {
    prepare: ({ t, pressControl }) => pressControl(t('common.save')),
  }),
  defineScene('form-speaker-sheet', '/content/sermons/new', {
    prepare: ({ t, pressControl }) => pressControl(t('editor.fields.speakerId')),
  }),
  defineScene('form-parts', '/content/recordings/new', {
    prepare: ({ t, pressControl }) => pressControl(t('editor.lists.segments.add')),
  }),
  defineScene('form-legacy-coptic', '/content/hymns/new', {
    prepare: ({ t, typeText }) =>
      typeText(t('editor.fields.textCoptic'), 'Tenouwst `m`Viwt nem `Psyri@ nem Pi`pneuma e;ouab'),
  }),
  defineScene('form-preview', '/content/newsItems/new', { prepare: previewArticle }),
  defineScene('form-in-use', '/content/speakers/bishop-eusebius', { prepare: deleteItem }),
];
