import type { ServerContext } from '../serverContext';

export async function purgeReports(_context: ServerContext, _userId: string): Promise<void> {}
