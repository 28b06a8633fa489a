import { describe, expect, test, beforeAll } from 'vitest';
import { simulateOnNewStack, SIMULATION_TIMEOUT_MS } from './fixtures';

describe('the short simulation', () => {
  let run;
  beforeAll(async () => {
    run = await simulateOnNewStack({ seed: 1, operationCount: 300 });
  }, SIMULATION_TIMEOUT_MS);

  test('loses and doubles nothing', () => {
    expect(run.violations).toEqual({});
  });

  test('meets every fault', () => {
    expect(Object.keys(run.evidence.history.faultCounts).sort()).toEqual([
      'appKill',
      'chargeWithoutReply',
      'chargeWithoutReplyOrWebhook',
      'delayedRequest',
      'duplicatedRequest',
      'endedSession',
      'expiredAccessToken',
      'gatewayDecline',
      'gatewayDown',
      'gatewayLateOutcome',
      'inactiveSession',
      'lateWebhook',
      'lostReply',
      'lostRequest',
      'mailDown',
      'missingWebhook',
      'offlineFor31Days',
      'offlineRestart',
      'proxyError',
      'proxyOutage',
      'repeatedWebhook',
      'scannerDown',
      'suspendedMembers',
    ]);
  });

  test.each(['agentContribution', 'cardPayment', 'withdrawal'])(
    'has both an acknowledged and a refused %s',
    (kind) => {
      expect([...run.evidence.history.operationsByAmount.values()]).toEqual(
        expect.arrayContaining([
          expect.objectContaining({ kind, isAcknowledged: true }),
          expect.objectContaining({ kind, isRefused: true }),
        ]),
      );
    },
  );
});

test('a seed replays exactly', { timeout: SIMULATION_TIMEOUT_MS }, async () => {
  const options = { seed: 2, operationCount: 80 };
  const firstRun = await simulateOnNewStack(options);
  const secondRun = await simulateOnNewStack(options);
  expect(secondRun.trace).toEqual(firstRun.trace);
});
