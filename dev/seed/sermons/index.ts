import type { SeedContext } from '../seedContext';

export async function seedSermons(_context: SeedContext): Promise<void> {}
