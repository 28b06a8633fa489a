import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@rumbu/contract';
import { agentContributionsApi } from '@rumbu/contract/api/agent-contributions';
import { idempotencyApi } from '@rumbu/contract/api/idempotency';
import { paymentsApi } from '@rumbu/contract/api/payments';
import { schedulesApi } from '@rumbu/contract/api/schedules';
import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import type { ApiClient, ApiRequest } from '@rumbu/contract/client';
import { buildAgentContribution } from '../../../dev/factories/agents';
import { buildNewPayment, buildScheduleInput } from '../../../dev/factories/payments';
import { SAMPLE_PIN } from '../../../dev/factories/users';
import { getToday } from '../../../server/src/clock';
import type { TestStack } from '../../support/stack';
import { recordPaymentStatus, type History, type Operation } from '../history';
import { CONTRIBUTION_STEP_LIMIT, type AgentWithMembers, type Pensioner } from '../population';
import type { Random } from '../random';

const KIND_WEIGHTS = { agentContribution: 90, cardPayment: 8, withdrawal: 1, weeklySchedule: 1 };
/** Only the opening balance clears during this run, so small withdrawals make it last. */
const WITHDRAWAL_STEP_LIMIT = 7;
const UNKNOWN_OUTCOME_WEIGHTS = { retry: 8, cancel: 1, abandon: 1 };
const UNKNOWN_OUTCOME_KINDS = ['network', 'timeout', 'server'];
const DUPLICATE_PROBABILITY = 0.03;
/** Brings clients back to a server that has restarted. */
const REBALANCE_PROBABILITY = 0.05;
const RETRY_DELAY_MS = 20;

export interface ClientContext {
  stack: TestStack;
  random: Random;
  history: History;
  /** One client for each API process. */
  servers: ApiClient[];
  accessTokensByUserId: Map<string, string>;
  agent: AgentWithMembers;
  /** The members of every agent, so that clients contend for the same accounts. */
  members: Pensioner[];
  isFinished: () => boolean;
}

interface MoneyRequest extends ApiRequest {
  operation: Operation;
  endpoint: Endpoint;
}

function startRequest({ stack, random, history, agent, members }: ClientContext): MoneyRequest {
  const kind = random.pickWeighted(KIND_WEIGHTS);
  const member = random.pickItem(kind === 'agentContribution' ? agent.members : members);
  const stepLimit = kind === 'withdrawal' ? WITHDRAWAL_STEP_LIMIT : CONTRIBUTION_STEP_LIMIT;
  const { id: memberId, cardId } = member;
  const operation = history.startOperation({ kind, memberId }, random.drawInteger(stepLimit));
  const { amount } = operation;
  const idempotencyKey = randomUUID();

  switch (kind) {
    case 'agentContribution': {
      operation.agentId = agent.id;
      const body = buildAgentContribution(memberId, { amount });
      return {
        operation,
        endpoint: agentContributionsApi.recordContribution,
        idempotencyKey,
        body,
      };
    }
    case 'cardPayment': {
      const body = buildNewPayment(member, { amount, cardId });
      return { operation, endpoint: paymentsApi.createPayment, idempotencyKey, body };
    }
    case 'withdrawal': {
      const body = { amount, pin: SAMPLE_PIN };
      return { operation, endpoint: withdrawalsApi.submitWithdrawal, idempotencyKey, body };
    }
    case 'weeklySchedule': {
      const startDate = (operation.startDate = getToday(stack.dependencies));
      const body = buildScheduleInput(stack, member, {
        amount,
        cardId,
        startDate,
        frequency: 'weekly',
      });
      const params = { scheduleId: randomUUID() };
      return { operation, endpoint: schedulesApi.saveSchedule, params, body };
    }
  }
}

function ignoreUnknownOutcome(error) {
  if (!UNKNOWN_OUTCOME_KINDS.includes(error.kind)) throw error;
}

/** Sends one operation at a time, and moves to the other server when it gets no outcome. */
export async function runClient(context: ClientContext) {
  const { random, history, servers, accessTokensByUserId, isFinished } = context;
  let serverIndex = random.drawInteger(servers.length);

  /** Returns whether the server answered. */
  async function sendRequest(
    callApi: ApiClient,
    { operation, endpoint, ...request }: MoneyRequest,
  ) {
    try {
      const response = await callApi(endpoint, request);
      if (operation.kind === 'cardPayment') recordPaymentStatus(operation, response);
      else operation.isAcknowledged = true;
      return true;
    } catch (error) {
      const isRefusal = endpoint.idempotent ? error.recorded : error.kind === 'refused';
      if (isRefusal) operation.isRefused = true;
      else ignoreUnknownOutcome(error);
      return isRefusal;
    }
  }

  async function cancelRequest({ operation, idempotencyKey: key, accessToken }: MoneyRequest) {
    const request = { params: { key }, accessToken };
    const { outcome } = await servers[serverIndex](idempotencyApi.voidKey, request);
    if (outcome === 'voided') operation.isRefused = true;
    // A payment that exists can still fail.
    else if (operation.kind !== 'cardPayment') operation.isAcknowledged = true;
  }

  async function resolveRequest(request: MoneyRequest) {
    const isDuplicated = random.drawBoolean(DUPLICATE_PROBABILITY);
    if (isDuplicated) history.countFault('concurrentDuplicate');
    const targets = isDuplicated ? servers : [servers[serverIndex]];
    const answers = await Promise.all(targets.map((callApi) => sendRequest(callApi, request)));
    if (answers.includes(true)) return;

    history.countFault('unansweredRequest');
    serverIndex = (serverIndex + 1) % servers.length;
    await sleep(RETRY_DELAY_MS);
    const reaction = random.pickWeighted(UNKNOWN_OUTCOME_WEIGHTS);
    if (reaction === 'retry') await resolveRequest(request);
    if (reaction === 'cancel' && request.idempotencyKey) {
      await cancelRequest(request).catch(ignoreUnknownOutcome);
    }
  }

  while (!isFinished()) {
    if (random.drawBoolean(REBALANCE_PROBABILITY)) serverIndex = random.drawInteger(servers.length);
    const request = startRequest(context);
    const { agentId, memberId } = request.operation;
    await resolveRequest({
      ...request,
      accessToken: accessTokensByUserId.get(agentId ?? memberId),
    });
  }
}
