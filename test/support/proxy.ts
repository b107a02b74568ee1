import { once } from 'node:events';
import net from 'node:net';

// A document in a listen stream, with its message number, or the result of a single request.
const READ_PATTERN =
  /\[\d+,\[\{"documentChange":\{"document":\{"name":"[^"]+"|"(aggregateFields|found|missing)":/g;
const CHUNK_HEADER = /\r\n[0-9a-f]+\r\n/g;

/**
 * A loopback TCP proxy between the app and its servers. `mode` is `open`, `cut` (connections are
 * reset), `stalled` (nothing passes) or `responsesDropped` (requests arrive, responses do not).
 */
export class FaultProxy {
  mode = 'open';
  traffic = { readCount: 0, byteCount: 0 };
  receivedMessages = new Set();
  sockets = new Set();
  servers = [];

  setMode(mode) {
    // A connection that has lost bytes cannot continue.
    if (mode === 'cut' || this.mode !== 'open') this.closeConnections();
    this.mode = mode;
  }

  closeConnections() {
    for (const socket of this.sockets) socket.destroy();
    this.receivedMessages.clear();
  }

  /** Resolves to a new port that forwards to `targetPort`. */
  async forwardPort(targetPort) {
    const server = net.createServer((client) => this.acceptConnection(client, targetPort));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    this.servers.push(server);
    return server.address().port;
  }

  stopServers() {
    this.closeConnections();
    for (const server of this.servers.splice(0)) server.close();
  }

  /** Returns the end of `text`, which may hold the start of the next read. */
  countReads(text) {
    let endIndex = 0;
    for (const { 0: message, 1: resultKind, index } of text.matchAll(READ_PATTERN)) {
      // A listen stream repeats the messages that the client has not acknowledged.
      if (resultKind || !this.receivedMessages.has(message)) this.traffic.readCount += 1;
      this.receivedMessages.add(message);
      endIndex = index + message.length;
    }
    return text.slice(endIndex).slice(-1000);
  }

  acceptConnection(client, targetPort) {
    if (this.mode === 'cut') return client.destroy();

    const upstream = net.connect(targetPort, '127.0.0.1');
    for (const socket of [client, upstream]) {
      this.sockets.add(socket.setNoDelay());
      socket.on('close', () => this.sockets.delete(socket));
      socket.on('error', () => client.destroy());
    }
    client.on('close', () => upstream.end());
    upstream.on('close', () => this.mode === 'open' && client.end());

    client.on('data', (chunk) => this.mode !== 'stalled' && upstream.write(chunk));
    let unscannedText = '';
    upstream.on('data', (chunk) => {
      if (this.mode !== 'open' || client.destroyed) return;
      this.traffic.byteCount += chunk.length;
      unscannedText = this.countReads(
        (unscannedText + chunk.toString('latin1')).replace(CHUNK_HEADER, ''),
      );
      client.write(chunk);
    });
  }
}
