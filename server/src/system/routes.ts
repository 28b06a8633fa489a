import { systemApi } from '@rumbu/contract/api/system';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { RequestError } from '../errors';
import { registerRoute } from '../http/route';

const STATUS_OK = { status: 'ok' } as const;

export function registerSystemRoutes(app: FastifyInstance, { db, settings }: Dependencies): void {
  registerRoute(app, systemApi.getHealth, () => STATUS_OK);

  registerRoute(app, systemApi.getReadiness, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new RequestError(503, 'not_ready', 'The database cannot be reached.');
    });
    return STATUS_OK;
  });

  registerRoute(app, systemApi.getPolicy, () => settings.policy);

  registerRoute(app, systemApi.getVersion, () => ({
    minimum: settings.APP_MINIMUM_VERSION,
    latest: settings.APP_LATEST_VERSION,
    androidStoreUrl: settings.ANDROID_STORE_URL ?? null,
    iosStoreUrl: settings.IOS_STORE_URL ?? null,
  }));
}
