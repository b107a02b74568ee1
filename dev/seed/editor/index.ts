import type { SeedContext } from '../seedContext';

export async function seedEditor(_context: SeedContext): Promise<void> {}
