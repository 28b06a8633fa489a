// The real server, in a child process: Jest's React Native environment cannot load it.
import { createMember, SAMPLE_PASSWORD, SAMPLE_PIN } from '../../../dev/factories/users';
import { TEST_CARDS } from '../../../dev/stand-ins/gateway/cards';
import createTemplateDatabase from '../../support/database';
import { listEmailedCodes } from '../../support/mail-codes';
import { startTestStack } from '../../support/stack';

const dropTemplateDatabase = await createTemplateDatabase();
const stack = await startTestStack();

const commands = {
  async createMember(options) {
    const member = await createMember(stack.dependencies, options);
    return { ...member, password: SAMPLE_PASSWORD, pin: SAMPLE_PIN };
  },
  async getEmailedCode(email) {
    await stack.runJobs();
    return listEmailedCodes(stack, email).at(-1);
  },
  /** Submits a card on the gateway's hosted page. Returns the URL that the page redirects to. */
  async submitCard({ paymentUrl, cardName }) {
    const body = new URLSearchParams({ cardNumber: TEST_CARDS[cardName] });
    const response = await fetch(paymentUrl, { method: 'POST', body });
    await stack.gateway.waitForWebhooks();
    const [, returnUrlJson] = /location\.replace\((".+")\)/.exec(await response.text());
    return JSON.parse(returnUrlJson);
  },
  listTransactions: (accountId) =>
    stack.db.selectFrom('transactions').selectAll().where('accountId', '=', accountId).execute(),
};

process.on('message', async ({ command, argument }) => {
  process.send({ result: await commands[command](argument) });
});
process.once('disconnect', async () => {
  await stack.stop();
  await dropTemplateDatabase();
});
process.send({ result: stack.apiUrl });
