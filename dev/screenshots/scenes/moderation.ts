import type { Scene, SceneControls } from '../scene';

const THREAD_PATH = '/threads/reading-coptic';
const QUEUE = { path: '/editor/flagged', login: 'editor' } as const;

function openMenu({ pressControl, t }: SceneControls) {
  return pressControl(t('moderation.menu.open', { name: 'Mariam' }));
}

export const scenes: Scene[] = [
  { name: 'moderation-menu', path: THREAD_PATH, login: 'editor', prepare: openMenu },
  ...(['flag', 'block', 'ban'] as const).map((actionName) => ({
    name: `moderation-confirm-${actionName}`,
    path: THREAD_PATH,
    login: 'editor' as const,
    async prepare(controls: SceneControls) {
      await openMenu(controls);
      await controls.pressControl(controls.t(`moderation.menu.${actionName}`));
    },
  })),
  { name: 'moderation-flagged', ...QUEUE },
  { name: 'moderation-flagged-empty', ...QUEUE, hasEmptyBackend: true },
  { name: 'moderation-flagged-offline', ...QUEUE, network: 'offline' },
  {
    name: 'moderation-hidden-threads',
    ...QUEUE,
    prepare: ({ pressControl, t }) => pressControl(t('moderation.hiddenThreads.title')),
  },
  { name: 'moderation-hidden-thread', path: '/threads/advertisement', login: 'editor' },
  { name: 'moderation-blocked', path: '/blocked-members', login: 'otherMember' },
  { name: 'moderation-blocked-empty', path: '/blocked-members', login: 'member' },
];
