import type { SeedContext } from '../seedContext';

export async function seedWatch(_context: SeedContext): Promise<void> {}
