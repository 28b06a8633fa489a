import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

const SCAN_TIMEOUT_MS = 60_000;

export type ScanVerdict = 'clean' | 'rejected';

export interface Scanner {
  /** Rejects when the scanner gives no verdict, so that the caller retries. */
  scanFile(content: Buffer): Promise<ScanVerdict>;
}

function encodeLength(byteCount: number): Buffer {
  const header = Buffer.alloc(4);
  header.writeUInt32BE(byteCount);
  return header;
}

export function createClamdScanner(host: string, port: number): Scanner {
  return {
    async scanFile(content) {
      const socket = connect({ host, port, signal: AbortSignal.timeout(SCAN_TIMEOUT_MS) });
      socket.write('zINSTREAM\0');
      socket.write(Buffer.concat([encodeLength(content.length), content, encodeLength(0)]));
      const reply = (await readText(socket)).replaceAll('\0', '').trim();
      if (reply === 'stream: OK') return 'clean';
      if (reply.endsWith('FOUND')) return 'rejected';
      throw new Error(`clamd returned no verdict: ${reply || 'empty reply'}`);
    },
  };
}
