import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { RequestError } from '../errors';
import type { WebhookEvent } from '../gateway/gateway';
import type { Settings } from '../settings';
import { findPaymentByReference } from './records';
import { syncPayment } from './settlement';

export const WEBHOOK_PATH = '/webhooks/gateway';
const RETURN_PATH = '/payment-return';
const PUBLIC_ROUTE = { config: { access: 'public' } } as const;

const RETURN_PAGE = `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Rumbu</title>
<p style="font: 17px system-ui; margin: 48px 24px; text-align: center">
  Go back to the Rumbu app to see the result of your payment.
</p></html>`;

export function getReturnUrl(settings: Settings): string {
  return `${settings.PUBLIC_URL}${RETURN_PATH}`;
}

/** Webhooks repeat and arrive in any order, so one only prompts a lookup. */
async function handleWebhook(dependencies: Dependencies, event: WebhookEvent): Promise<void> {
  if (!event.reference) return;
  const payment = await findPaymentByReference(dependencies.db, event.reference);
  if (!payment || (event.reportsSuccess && payment.status === 'succeeded')) return;
  await syncPayment(dependencies, payment);
}

/** The routes that the gateway calls or redirects to. */
export function registerGatewayRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  // The query of this address is unsigned, so it is never read.
  app.get(RETURN_PATH, PUBLIC_ROUTE, (_request, reply) =>
    reply.type('text/html').send(RETURN_PAGE),
  );

  // A plugin of its own, because the signature covers the unparsed body.
  void app.register((plugin, _options, done) => {
    plugin.removeAllContentTypeParsers();
    plugin.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, next) =>
      next(null, body),
    );
    plugin.post<{ Body: Buffer | undefined }>(WEBHOOK_PATH, PUBLIC_ROUTE, async (request) => {
      const event =
        request.body && dependencies.gateway.verifyWebhook(request.body, request.headers);
      if (!event) throw new RequestError(401, 'invalid_signature', 'The signature is not valid.');
      await handleWebhook(dependencies, event);
      return {};
    });
    done();
  });
}
