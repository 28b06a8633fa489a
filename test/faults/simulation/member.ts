import { randomUUID } from 'node:crypto';
import { paymentsApi, type Payment } from '@rumbu/contract/api/payments';
import { withdrawalsApi } from '@rumbu/contract/api/withdrawals';
import type { ApiClient } from '@rumbu/contract/client';
import { createRequestJournal, type RequestJournal } from '@/offline/request-journal';
import { buildNewPayment, submitHostedPage } from '../../../dev/factories/payments';
import { SAMPLE_PIN } from '../../../dev/factories/users';
import { recordPaymentStatus, type Operation } from '../history';
import { CONTRIBUTION_STEP_LIMIT, WITHDRAWAL_STEP_LIMIT, type Pensioner } from '../population';
import type { SimulationContext } from './context';
import type { Network } from './network';
import { createPhone } from './phone';

const ACTION_WEIGHTS = { cardPayment: 6, withdrawal: 2, checkPayments: 1 };
const CANCEL_PROBABILITY = 0.25;
const HOSTED_PAGE_PROBABILITY = 0.2;
const ABANDON_PAGE_PROBABILITY = 0.25;

type RequestKind = 'cardPayment' | 'withdrawal';

interface MemberApp {
  callApi: ApiClient;
  journals: Record<RequestKind, RequestJournal<{ amount: string }>>;
}

/** A member who pays by card and withdraws through the app's real request journal. */
export function createSimulatedMember(
  context: SimulationContext,
  network: Network,
  member: Pensioner,
) {
  const { stack, random, history } = context;
  const pendingPayments = new Map<string, Operation>();

  const phone = createPhone<MemberApp>(context, network, {
    email: member.email,
    openFeatures(callApi, storage) {
      const options = { storage, callApi, createKey: randomUUID, userId: member.id };
      return {
        callApi,
        journals: {
          cardPayment: createRequestJournal({ ...options, operation: 'payment' }),
          withdrawal: createRequestJournal({ ...options, operation: 'withdrawal' }),
        },
      };
    },
  });

  function buildRequestBody(kind: RequestKind) {
    const stepLimit = kind === 'withdrawal' ? WITHDRAWAL_STEP_LIMIT : CONTRIBUTION_STEP_LIMIT;
    const details = { kind, memberId: member.id };
    const { amount } = history.startOperation(details, random.drawInteger(stepLimit));
    if (kind === 'withdrawal') return { amount };
    const cardId = random.drawBoolean(HOSTED_PAGE_PROBABILITY) ? null : member.cardId;
    return buildNewPayment(member, { amount, cardId });
  }

  function recordPayment(operation: Operation, payment: Payment) {
    recordPaymentStatus(operation, payment);
    if (operation.isAcknowledged || operation.isRefused) pendingPayments.delete(payment.id);
    else pendingPayments.set(payment.id, operation);
  }

  async function sendPayment({ callApi, journals }: MemberApp, operation: Operation, body) {
    const payment = await journals.cardPayment.sendRequest(body, (request) =>
      callApi(paymentsApi.createPayment, request),
    );
    recordPayment(operation, payment);
    if (!payment.hostedPage || random.drawBoolean(ABANDON_PAGE_PROBABILITY)) return;
    await submitHostedPage(payment);
    await stack.gateway.waitForWebhooks();
  }

  async function sendWithdrawal({ callApi, journals }: MemberApp, operation: Operation, body) {
    await journals.withdrawal.sendRequest(body, (request) =>
      callApi(withdrawalsApi.submitWithdrawal, { ...request, body: { ...body, pin: SAMPLE_PIN } }),
    );
    operation.isAcknowledged = true;
  }

  async function cancelRequest({ journals }: MemberApp, operation: Operation) {
    const result = await journals[operation.kind].cancelRequest();
    if (result.outcome === 'voided') operation.isRefused = true;
    else if (operation.kind === 'withdrawal') operation.isAcknowledged = true;
    else pendingPayments.set(result.recordId, operation);
  }

  /** Retries or cancels the unresolved request of `kind`. Without one, sends a new request. */
  async function sendRequest(app: MemberApp, kind: RequestKind) {
    const unresolved = await app.journals[kind].loadRequest();
    const body = unresolved?.body ?? buildRequestBody(kind);
    const operation = history.operationsByAmount.get(body.amount);
    if (unresolved && random.drawBoolean(CANCEL_PROBABILITY)) return cancelRequest(app, operation);
    try {
      await (kind === 'withdrawal' ? sendWithdrawal : sendPayment)(app, operation, body);
    } catch (error) {
      if (error.recorded) operation.isRefused = true;
      throw error;
    }
  }

  async function checkPayments({ callApi }: MemberApp) {
    for (const [paymentId, operation] of [...pendingPayments]) {
      recordPayment(operation, await callApi(paymentsApi.getPayment, { params: { paymentId } }));
    }
  }

  return {
    phone,
    runStep() {
      const action = random.pickWeighted(ACTION_WEIGHTS);
      if (action === 'checkPayments') return phone.runAction(checkPayments);
      return phone.runAction((app) => sendRequest(app, action));
    },
    /** An unresolved request is left alone, so its outcome stays unknown. */
    finishWork: () => phone.runAction(checkPayments),
  };
}
