import path from 'node:path';

import { BUILD_DIRECTORY } from '../commands/paths';

/** Where the SMTP server on `smtpPort` keeps each mail as an `.eml` file while it runs. */
export function getMailboxDirectory(smtpPort: number): string {
  return path.join(BUILD_DIRECTORY, `mailbox-${smtpPort}`);
}
