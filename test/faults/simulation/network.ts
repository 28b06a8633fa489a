import { ApiError, type Endpoint } from '@rumbu/contract';
import type { SimulationContext } from './context';

const FAULT_WEIGHTS = {
  lostRequest: 4,
  lostReply: 6,
  duplicatedRequest: 4,
  delayedRequest: 4,
  proxyError: 4,
};
/** The weight of a request without a fault. Money requests meet the most faults. */
const NO_FAULT_WEIGHTS = { money: 70, other: 250 };

type Send = () => Promise<unknown>;
export type Network = ReturnType<typeof createNetwork>;

/** The network between the phones and the server. It carries one request at a time. */
export function createNetwork(context: SimulationContext) {
  const { stack, random, history, trace } = context;
  const delayedDeliveries: Send[] = [];
  let lastDelivery: Promise<unknown> = Promise.resolve();

  function deliverRequest(label: string, send: Send) {
    const response = lastDelivery.then(send).finally(stack.gateway.waitForWebhooks);
    lastDelivery = response.then(
      () => trace.push(`${label}: ok`),
      (error) => trace.push(`${label}: ${error.code}`),
    );
    return response;
  }

  function pickFault({ idempotent }: Endpoint) {
    if (!context.injectsFaults) return 'none';
    if (network.isProxyFailing && idempotent) return 'proxyError';
    const none = NO_FAULT_WEIGHTS[idempotent ? 'money' : 'other'];
    return random.pickWeighted({ ...FAULT_WEIGHTS, none });
  }

  async function sendRequest(endpoint: Endpoint, send: Send) {
    const fault = pickFault(endpoint);
    const label = `${endpoint.method} ${endpoint.path} (${fault})`;
    if (fault === 'none') return deliverRequest(label, send);

    history.countFault(fault);
    const deliverWithoutReply = () => deliverRequest(label, send).catch(() => undefined);
    switch (fault) {
      case 'lostRequest':
        throw new ApiError('network');
      case 'lostReply':
        await deliverWithoutReply();
        throw new ApiError('timeout');
      case 'duplicatedRequest':
        await deliverWithoutReply();
        delayedDeliveries.push(deliverWithoutReply);
        return deliverRequest(label, send);
      case 'delayedRequest':
        delayedDeliveries.push(deliverWithoutReply);
        throw new ApiError('timeout');
      case 'proxyError':
        if (random.drawBoolean(0.3)) await deliverWithoutReply();
        throw new ApiError('server', 502);
    }
  }

  const network = {
    /** While true, every money request gets a 502, whether or not it reached the server. */
    isProxyFailing: false,
    sendRequest,
    /** The app does not await every request, such as the one that reports a lock. */
    waitUntilIdle: () => lastDelivery,
    /** Delivers each delayed request with `probability`. The others stay delayed. */
    async deliverDelayedRequests(probability: number) {
      for (const deliver of delayedDeliveries.splice(0)) {
        if (random.drawBoolean(probability)) await deliver();
        else delayedDeliveries.push(deliver);
      }
    },
  };
  return network;
}
