import type { History, Operation } from '../history';
import { groupItems, type Posting } from './evidence';

const POSTED_KINDS: Record<Operation['kind'], string> = {
  agentContribution: 'agentRecorded',
  cardPayment: 'self',
  weeklySchedule: 'self',
  withdrawal: 'withdrawal',
};

interface PostedOperation extends Operation {
  postings: Posting[];
}

function describeOperation({ kind, amount, postings }: PostedOperation) {
  return `The ${kind} of ${amount} was posted ${postings.length} times`;
}

function listUnrequestedPostings(history: History, postings: Posting[]) {
  return postings
    .filter(({ amount, memberId, kind }) => {
      const operation = history.operationsByAmount.get(amount);
      return operation?.memberId !== memberId || POSTED_KINDS[operation.kind] !== kind;
    })
    .map(({ kind, amount, memberId }) => `No client asked for ${kind} ${amount} for ${memberId}`);
}

function listOrderViolations(operations: PostedOperation[]) {
  const orderedOperations = operations.filter(
    ({ agentId, isAcknowledged, hasFailed, postings }) =>
      agentId && isAcknowledged && !hasFailed && postings.length > 0,
  );
  const queues = groupItems(orderedOperations, ({ agentId }) => agentId).values();
  return [...queues].flatMap((queue) =>
    queue.slice(1).flatMap(({ amount, postings }, previousIndex) => {
      const previous = queue[previousIndex];
      const isInOrder = previous.postings[0].sequenceNumber < postings[0].sequenceNumber;
      return isInOrder ? [] : `${amount} was queued after ${previous.amount}, but posted before it`;
    }),
  );
}

/** Compares what each client was told with what the ledger holds. */
export function checkOperations(history: History, allPostings: Posting[]) {
  const postingsByAmount = groupItems(allPostings, ({ amount }) => amount);
  const operations = [...history.operationsByAmount.values()]
    .filter(({ kind }) => kind !== 'weeklySchedule')
    .map((operation) => ({ ...operation, postings: postingsByAmount.get(operation.amount) ?? [] }));
  const describeMatches = (isViolation: (operation: PostedOperation) => boolean) =>
    operations.filter(isViolation).map(describeOperation);

  return {
    lostOperation: describeMatches(
      ({ isAcknowledged, isQueued, isRefused, postings }) =>
        (isAcknowledged || (isQueued && !isRefused)) && postings.length === 0,
    ),
    doubledOperation: describeMatches(({ postings }) => postings.length > 1),
    postedRefusal: describeMatches(({ isRefused, postings }) => isRefused && postings.length > 0),
    unrequestedPosting: listUnrequestedPostings(history, allPostings),
    queueOutOfOrder: listOrderViolations(operations),
  };
}
