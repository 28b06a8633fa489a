import { createServer } from 'node:net';
import { startListening } from '../listen';

/** A file that contains this text is rejected. */
export const INFECTION_MARKER = 'RUMBU-SCANNER-TEST-MARKER';
const COMMAND = 'zINSTREAM\0';

export interface ScannerStandIn {
  port: number;
  delayMs: number;
  /** While true, connections close without a verdict. */
  isDown: boolean;
  stop(): void;
}

/** The file in an INSTREAM request, or null while the request is incomplete. */
function readStreamedFile(request: Buffer): Buffer | null {
  const chunks: Buffer[] = [];
  for (let offset = COMMAND.length; offset + 4 <= request.length;) {
    const length = request.readUInt32BE(offset);
    if (length === 0) return Buffer.concat(chunks);
    chunks.push(request.subarray(offset + 4, offset + 4 + length));
    offset += 4 + length;
  }
  return null;
}

/** Speaks clamd's INSTREAM protocol. */
export async function startScannerStandIn(port = 0): Promise<ScannerStandIn> {
  const server = createServer((socket) => {
    let request = Buffer.alloc(0);
    socket.on('error', () => socket.destroy());
    socket.on('data', (data) => {
      request = Buffer.concat([request, data]);
      const file = readStreamedFile(request);
      if (!file) return;
      const verdict = file.includes(INFECTION_MARKER) ? 'Rumbu.Test.Marker FOUND' : 'OK';
      const reply = standIn.isDown ? '' : `stream: ${verdict}\0`;
      setTimeout(() => socket.end(reply), standIn.delayMs);
    });
  });
  const standIn: ScannerStandIn = {
    port: await startListening(server, port),
    delayMs: 0,
    isDown: false,
    stop: () => server.close(),
  };
  return standIn;
}
