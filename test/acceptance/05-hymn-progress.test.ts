import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { buildHymn, saveHymns } from '@/test/support/fixtures/hymns';

test("marking a hymn memorised raises its season's progress count by one", async () => {
  await saveHymns([buildHymn(), buildHymn({ id: 'agios', titleEn: 'Agios' })]);
  await launchApp('/learn');
  await pressControl('0 of 2 memorised');
  await pressControl('Tenouosht');
  await screen.findByRole('tab', { name: 'Words' });

  await pressControl('Memorised: Tenouosht', 'checkbox');

  await pressControl('Back');
  await pressControl('Back');
  expect(await screen.findByText('1 of 2 memorised')).toBeOnTheScreen();
});
