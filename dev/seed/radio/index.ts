import type { SeedContext } from '../seedContext';

export async function seedRadio(_context: SeedContext): Promise<void> {}
