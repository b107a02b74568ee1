import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';

export async function startMailServer(port: number) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return () => server.close();
}
