import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SMTPServer } from 'smtp-server';

import { getMailboxDirectory } from './mailbox';

/** Starts an SMTP server that accepts every mail and forwards none. */
export async function startMailServer(port: number) {
  const mailboxDirectory = getMailboxDirectory(port);
  await mkdir(mailboxDirectory, { recursive: true });

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledgeMail) {
      const filePath = path.join(mailboxDirectory, `${Date.now()}-${session.id}.eml`);
      writeFile(filePath, stream).then(() => acknowledgeMail(), acknowledgeMail);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  // A client that drops its connection raises an error event, which would end the process.
  server.on('error', (error) => console.warn(`SMTP server on port ${port}: ${error.message}`));

  return async function stopMailServer() {
    server.close();
    await rm(mailboxDirectory, { recursive: true, force: true });
  };
}
