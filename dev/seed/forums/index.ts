import type { SeedContext } from '../seedContext';

export async function seedForums(_context: SeedContext): Promise<void> {}
