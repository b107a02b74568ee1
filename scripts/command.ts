import { contentTypeSchema, type ContentType } from '@/domain/content/contentTypes';
import { toLookupKey } from '@/domain/csv/findHeader';

const CONTENT_TYPE_ALIASES: Record<string, ContentType> = {
  news: 'newsItems',
  daily: 'dailyEntries',
  schedule: 'scheduleSlots',
};

/** Runs `main` and exits with the code that it returns. A failure is printed without its stack. */
export async function runScript(main: () => Promise<number>): Promise<void> {
  try {
    process.exitCode = await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

/** Refuses to run against whichever project the machine's credentials happen to default to. */
export function assertProjectIsSet(): void {
  if (!process.env.GCLOUD_PROJECT) {
    throw new Error('GCLOUD_PROJECT is unset. See "Operator commands" in docs/deployment.md.');
  }
}

export function parseContentType(name: string): ContentType {
  const key = toLookupKey(name);
  const contentType =
    CONTENT_TYPE_ALIASES[key] ??
    contentTypeSchema.options.find((option) => toLookupKey(option) === key);
  if (!contentType) {
    throw new Error(
      `CONTENT_TYPE must be one of ${contentTypeSchema.options.join(', ')}; received "${name}"`,
    );
  }
  return contentType;
}
