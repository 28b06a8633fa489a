import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { buildApp } from '../server/src/app';
import {
  closeDependencies,
  createDependencies,
  type Dependencies,
} from '../server/src/dependencies';
import { createLogger } from '../server/src/logger';
import { WEBHOOK_PATH } from '../server/src/payments/gateway-routes';
import { readSettings } from '../server/src/settings';
import { createAdjustableClock, type AdjustableClock } from './clock';
import { startListening, LOOPBACK } from './listen';
import { addNetworkFaults, type NetworkFaults } from './network-faults';
import { startGatewayStandIn, type GatewayStandIn } from './stand-ins/gateway';
import { startMailStandIn, type MailStandIn } from './stand-ins/mail';
import { startScannerStandIn, type ScannerStandIn } from './stand-ins/scanner';

export interface StackOptions {
  databaseUrl: string;
  /** Overrides of the server's settings. */
  environment?: Record<string, string>;
  /** An address of this machine on the local network, for a phone. The default is loopback. */
  host?: string;
  /** A port that is left out is a free one. */
  ports?: Partial<Record<'api' | 'mail' | 'scanner' | 'gateway', number>>;
  logDestination?: DestinationStream;
  /** Runs before the server is ready, while it still accepts hooks. */
  addHooks?: (app: FastifyInstance) => void;
}

/** The real server, connected to stand-ins for its outside services. It runs no worker. */
export interface Stack {
  apiUrl: string;
  /** The server's settings, for starting another process against the same stand-ins. */
  environment: Record<string, string>;
  app: FastifyInstance;
  dependencies: Dependencies;
  clock: AdjustableClock;
  network: NetworkFaults;
  mail: MailStandIn;
  scanner: ScannerStandIn;
  gateway: GatewayStandIn;
  stop(): Promise<void>;
}

const OPERATOR_ENVIRONMENT = {
  DATA_ENCRYPTION_KEY: Buffer.alloc(32, 'development only').toString('base64'),
  GATEWAY_API_KEY: 'development-api-key',
  GATEWAY_WEBHOOK_SECRET: 'development-webhook-secret',
  MAIL_FROM: 'Rumbu <no-reply@rumbu.example>',
  SUPPORT_EMAIL: 'help@rumbu.example',
  SUPPORT_PHONE: '0700 000 0000',
  PRIVACY_NOTICE_URL: 'https://rumbu.example/privacy',
  COLLECTION_BANK_NAME: 'Savannah Trust Bank',
  COLLECTION_ACCOUNT_NUMBER: '0123456789',
  COLLECTION_ACCOUNT_NAME: 'Rumbu Pension Collections',
};

export async function startStack(options: StackOptions): Promise<Stack> {
  const { host = LOOPBACK, ports = {} } = options;
  const mail = await startMailStandIn(ports.mail);
  const scanner = await startScannerStandIn(ports.scanner);
  // The socket opens first, because the settings need its port.
  const httpServer = createServer({ keepAliveTimeout: 72_000 });
  const apiUrl = `http://${host}:${await startListening(httpServer, ports.api, host)}`;
  const clock = createAdjustableClock();
  const gateway = await startGatewayStandIn({
    host,
    port: ports.gateway,
    apiKey: OPERATOR_ENVIRONMENT.GATEWAY_API_KEY,
    webhookUrl: `${apiUrl}${WEBHOOK_PATH}`,
    webhookSecret: OPERATOR_ENVIRONMENT.GATEWAY_WEBHOOK_SECRET,
    clock,
  });

  const environment = {
    ...OPERATOR_ENVIRONMENT,
    DATABASE_URL: options.databaseUrl,
    PUBLIC_URL: apiUrl,
    SMTP_URL: `smtp://${LOOPBACK}:${mail.port}`,
    CLAMD_HOST: LOOPBACK,
    CLAMD_PORT: String(scanner.port),
    GATEWAY_URL: gateway.url,
    ...options.environment,
  };
  const settings = readSettings(environment);
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  const dependencies = createDependencies(settings, clock, logger);
  const app = await buildApp(dependencies);
  const network = addNetworkFaults(app);
  options.addHooks?.(app);
  await app.ready();
  httpServer.on('request', app.routing);

  async function stop(): Promise<void> {
    await gateway.stop();
    httpServer.close().closeAllConnections();
    await app.close();
    await closeDependencies(dependencies);
    mail.stop();
    scanner.stop();
  }
  return { apiUrl, environment, app, dependencies, clock, network, mail, scanner, gateway, stop };
}
