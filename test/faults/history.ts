import { Decimal } from '@rumbu/contract';

const MINIMUM_AMOUNT = 500;
/** Amounts stay unique while a run has fewer operations than this step has kobo. */
const AMOUNT_STEP = 10_000;
export const MAX_OPERATION_COUNT = 900_000;

/** A money operation as its client saw it. Neither acknowledged nor refused means unknown. */
export interface Operation {
  kind: 'agentContribution' | 'cardPayment' | 'withdrawal' | 'weeklySchedule';
  memberId: string;
  /** Unique in a run, so the checker finds the operation's effects without trusting a key or an id. */
  amount: string;
  isAcknowledged: boolean;
  isRefused: boolean;
  /** Set for an agent's contribution. */
  agentId?: string;
  /** The agent's queue accepted it, so it must reach an outcome. */
  isQueued?: boolean;
  /** It failed in the queue at least once, which lets later items pass it. */
  hasFailed?: boolean;
  /** Set for a schedule. */
  startDate?: string;
}

type NewOperation = Pick<Operation, 'kind' | 'memberId' | 'agentId' | 'startDate'>;
export type History = ReturnType<typeof createHistory>;

/** What the clients of one run asked for and were told, and which faults they met. */
export function createHistory() {
  const operationsByAmount = new Map<string, Operation>();
  const faultCounts: Record<string, number> = {};
  return {
    /** In the order that they were started. */
    operationsByAmount,
    faultCounts,
    /** The SHA-256 of each document that a queue accepted, by document id. */
    documentHashes: new Map<string, string>(),
    /** The amount is `stepCount` times 10,000, plus 500, plus one kobo per earlier operation. */
    startOperation(details: NewOperation, stepCount: number) {
      const amount = new Decimal(operationsByAmount.size)
        .dividedBy(100)
        .plus(MINIMUM_AMOUNT + stepCount * AMOUNT_STEP)
        .toFixed(2);
      const operation: Operation = { ...details, amount, isAcknowledged: false, isRefused: false };
      operationsByAmount.set(amount, operation);
      return operation;
    },
    countFault(name: string, count = 1) {
      if (count > 0) faultCounts[name] = (faultCounts[name] ?? 0) + count;
    },
  };
}

export function recordPaymentStatus(operation: Operation, { status }: { status: string }) {
  if (status === 'succeeded') operation.isAcknowledged = true;
  if (status === 'failed') operation.isRefused = true;
}
