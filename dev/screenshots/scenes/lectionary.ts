import type { Scene, SceneControls } from '../scene';

const LECTIONARY_CSV = `lectionary_key,service,label,reference
annual:13:6,Vespers,Psalm,Psalms 96:1-2
annual:13:6,Vespers,Gospel,Matthew 13:44-52
annual:14:1,Matins,Psalm,Psalms 98:1
annual:13:5,Matins,Gospel,Mark 2:22-18
`;

async function chooseFile({ page, t, pressControl }: SceneControls) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(t('imports.chooseFile')),
  ]);
  await chooser.setFiles({
    name: 'lectionary.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LECTIONARY_CSV),
  });
  await page.getByText(t('imports.checked')).waitFor();
}

const overview = { path: '/editor/readings', login: 'editor' } as const;
const fileImport = {
  path: '/editor/readings-import?fileType=lectionary',
  login: 'editor',
} as const;

export const scenes: Scene[] = [
  { name: 'lectionary-files', ...overview },
  {
    name: 'lectionary-missing-passages',
    ...overview,
    prepare: ({ page, t }) =>
      page.getByText(t('lectionary.missing.title')).evaluate((element) => element.scrollIntoView()),
  },
  { name: 'lectionary-empty', ...overview, hasEmptyBackend: true },
  { name: 'lectionary-loading', ...overview, network: 'stalled' },
  { name: 'lectionary-offline', ...overview, network: 'offline' },
  { name: 'lectionary-import', ...fileImport },
  { name: 'lectionary-import-checked', ...fileImport, prepare: chooseFile },
];
