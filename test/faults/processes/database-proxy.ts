import { EventEmitter, on } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { LOOPBACK, startListening } from '../../../dev/listen';

/** ReadyForQuery with the status "idle": PostgreSQL sends it once the transaction has ended. */
const TRANSACTION_ENDED = Buffer.from('Z\0\0\0\x05I');

interface PendingCut {
  statementText: string;
  onCommit: () => void;
  /** The connection that sent the statement. */
  client?: Socket;
}

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

function connectToDatabase(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  if (host.startsWith('/')) return connect(`${host}/.s.PGSQL.${port}`);
  return connect({ host, port, noDelay: true });
}

/** A loopback TCP proxy to the database at `databaseUrl`. It reads the traffic, so TLS must be off. */
export async function startDatabaseProxy(databaseUrl: string) {
  const clients = new Set<Socket>();
  const traffic = new EventEmitter<{ request: [Buffer] }>();
  let pendingCut: PendingCut | null = null;

  function forwardConnection(client: Socket) {
    if (proxy.isDown) return void client.destroy();
    const database = connectToDatabase(databaseUrl);

    function closeConnection() {
      clients.delete(client);
      client.destroy();
      database.destroy();
    }

    clients.add(client);
    for (const socket of [client, database]) {
      socket.on('error', closeConnection).on('close', closeConnection);
    }
    client.on('data', (data) => {
      if (pendingCut && data.includes(pendingCut.statementText)) pendingCut.client ??= client;
      traffic.emit('request', data);
      database.write(data);
    });
    database.on('data', (data) => {
      const isCutDue = pendingCut?.client === client && data.includes(TRANSACTION_ENDED);
      if (!isCutDue) return void client.write(data);
      pendingCut.onCommit();
      closeConnection();
    });
  }

  const server = createServer({ noDelay: true }, forwardConnection);
  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK}:${await startListening(server)}`;
  url.search = '';

  const proxy = {
    url: url.href,
    /** While true, new connections are closed at once. */
    isDown: false,
    cutConnections: () => clients.forEach((client) => client.destroy()),
    /**
     * Lets the next statement that contains `statementText` commit, withholds the reply, calls
     * `onCommit` and cuts that connection.
     */
    cutAfterCommit(statementText: string, onCommit: () => void) {
      pendingCut = { statementText, onCommit };
    },
    cancelCut: () => void (pendingCut = null),
    async waitForStatement(statementText: string, signal: AbortSignal) {
      for await (const [data] of on(traffic, 'request', { signal })) {
        if (data.includes(statementText)) return;
      }
    },
    stop() {
      server.close();
      proxy.cutConnections();
    },
  };
  return proxy;
}
