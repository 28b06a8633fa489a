import { createHmac, randomUUID } from 'node:crypto';
import { sendHttpRequest } from '../../../server/src/gateway/http-request';
import type { GatewayFaults } from './faults';

export const MERCHANT_ID = 'merchant_rumbu';
const REPEAT_COUNT = 3;

export interface WebhookSender {
  sendEvent(eventType: string, contentType: string, object: object): Promise<void>;
  /** Sends, one at a time, the webhooks that were held or that the server did not accept. */
  releaseWebhooks(order?: 'oldestFirst' | 'newestFirst'): Promise<void>;
  /** Resolves when the webhooks that are in flight have been answered. */
  waitForWebhooks(): Promise<void>;
}

export function createWebhookSender(
  url: string,
  secret: string,
  faults: GatewayFaults,
): WebhookSender {
  const heldBodies: string[] = [];
  const deliveries = new Set<Promise<void>>();

  async function postWebhook(body: string): Promise<void> {
    const signature = createHmac('sha512', secret).update(body).digest('hex');
    const headers = { 'content-type': 'application/json', 'x-webhook-signature-512': signature };
    try {
      const { status } = await sendHttpRequest(url, { method: 'POST', headers }, body);
      if (status !== 200) heldBodies.push(body);
    } catch {
      heldBodies.push(body);
    }
  }

  function deliverWebhook(body: string): Promise<void> {
    const delivery = postWebhook(body).finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
    return delivery;
  }

  return {
    async sendEvent(eventType, contentType, object) {
      const body = JSON.stringify({
        merchant_id: MERCHANT_ID,
        event_id: `evt_${randomUUID()}`,
        event_type: eventType,
        content: { type: contentType, object },
      });
      if (faults.webhookMode === 'hold') heldBodies.push(body);
      if (faults.webhookMode === 'deliver') await deliverWebhook(body);
      if (faults.webhookMode === 'repeat') {
        await Promise.all(Array.from({ length: REPEAT_COUNT }, () => deliverWebhook(body)));
      }
    },
    async releaseWebhooks(order = 'oldestFirst') {
      const bodies = heldBodies.splice(0);
      if (order === 'newestFirst') bodies.reverse();
      for (const body of bodies) await deliverWebhook(body);
    },
    async waitForWebhooks() {
      await Promise.all(deliveries);
    },
  };
}
