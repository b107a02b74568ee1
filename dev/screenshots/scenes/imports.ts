import type { Scene, SceneControls } from '../scene';

const SERMONS_CSV = `title,speaker,topic,audio_url,duration,date
The Narrow Gate,Fr Isidore of the Oasis,Watchfulness,https://example.org/1.mp3,45:10,2026-03-01
الباب الضيق,Fr Isidore of the Oasis,Watchfulness,https://example.org/2.mp3,38:00,2026-03-08
The Lost Coin,Fr Isidore of the Oasis,Watchfulness,http://example.org/3.mp3,41:20,2026-03-15
The Sower,Fr Isidore of the Oasis,Watchfulness,https://example.org/4.mp3,29:05,03/04/2026
`;

async function chooseFile({ page, t, pressControl }: SceneControls, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(t('imports.chooseFile'));
  await (
    await chooser
  ).setFiles({ name: 'sermons.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await page.getByText(t('imports.checking')).waitFor({ state: 'hidden' });
}

const importScreen = { path: '/editor/import', login: 'editor' } as const;

export const scenes: Scene[] = [
  { name: 'import-start', ...importScreen },
  {
    name: 'import-types',
    ...importScreen,
    prepare: ({ t, pressControl }) => pressControl(t('imports.contentType')),
  },
  {
    name: 'import-checked',
    ...importScreen,
    prepare: (controls) => chooseFile(controls, SERMONS_CSV),
  },
  {
    name: 'import-file-error',
    ...importScreen,
    prepare: (controls) => chooseFile(controls, 'title,speaker\nA,B'),
  },
];
