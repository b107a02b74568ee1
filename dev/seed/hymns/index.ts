import type { SeedContext } from '../seedContext';

export async function seedHymns(_context: SeedContext): Promise<void> {}
