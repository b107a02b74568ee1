import type { SeedContext } from '../seedContext';

export async function seedDaily(_context: SeedContext): Promise<void> {}
