import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

const SCAN_TIMEOUT_MS = 60_000;
// Below the default worker concurrency, so that a silent scanner cannot delay sign-in codes.
const MAX_CONCURRENT_SCANS = 3;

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

async function requestVerdict(host: string, port: number, content: Buffer): Promise<ScanVerdict> {
  const socket = connect({ host, port, signal: AbortSignal.timeout(SCAN_TIMEOUT_MS) });
  socket.write('zINSTREAM\0');
  socket.write(Buffer.concat([encodeLength(content.length), content, encodeLength(0)]));
  const reply = (await readText(socket)).replaceAll('\0', '').trim();
  if (reply === 'stream: OK') return 'clean';
  if (reply.endsWith('FOUND')) return 'rejected';
  throw new Error(`clamd returned no verdict: ${reply || 'empty reply'}`);
}

export function createClamdScanner(host: string, port: number): Scanner {
  let activeScanCount = 0;
  return {
    async scanFile(content) {
      if (activeScanCount >= MAX_CONCURRENT_SCANS) {
        throw new Error(`${MAX_CONCURRENT_SCANS} scans are already running`);
      }
      activeScanCount += 1;
      try {
        return await requestVerdict(host, port, content);
      } finally {
        activeScanCount -= 1;
      }
    },
  };
}
