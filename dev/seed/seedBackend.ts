import type { BackendAddress } from '../backend/address';
import { seedAccounts } from './accounts';
import { seedContact } from './contact';
import { seedDaily } from './daily';
import { seedForums } from './forums';
import { seedHymns } from './hymns';
import { seedNews } from './news';
import { seedRadio } from './radio';
import { seedReports } from './reports';
import { createSeedContext } from './seedContext';
import { seedSermons } from './sermons';
import { seedWatch } from './watch';

const SEED_STEPS = [
  seedAccounts,
  seedDaily,
  seedNews,
  seedSermons,
  seedRadio,
  seedWatch,
  seedHymns,
  seedForums,
  seedReports,
  seedContact,
];

/** Fills empty emulators with an invented publisher's content, dated relative to today. */
export async function seedBackend(address: BackendAddress): Promise<void> {
  const context = createSeedContext(address);
  for (const runSeedStep of SEED_STEPS) await runSeedStep(context);
}
