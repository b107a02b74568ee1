import type { SeedContext } from '../seedContext';

export async function seedNews(_context: SeedContext): Promise<void> {}
