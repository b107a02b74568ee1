import type { ServerContext } from '../serverContext';

export async function purgeDiscussions(_context: ServerContext, _userId: string): Promise<void> {}
