import type { SeedContext } from '../seedContext';

export async function seedContact(_context: SeedContext): Promise<void> {}
