import { payByCard } from '../../dev/factories/payments';
import { createSampleUser } from '../../dev/factories/users';
import { createPayer } from '../support/payer';
import { expect, test } from './support/fixtures';
import { openOfficePage, signInToOffice, submitDialog } from './support/office';

test('an administrator closes a payment that is stuck at the gateway', async ({
  officePage,
  stack,
}) => {
  const payer = await createPayer(stack);
  stack.gateway.faults.forcedStatus = 'processing';
  const payment = await payByCard(stack, payer);
  stack.clock.advanceBy({ hours: 2 });
  await signInToOffice(
    officePage,
    stack,
    await createSampleUser(stack.dependencies, 'administrator'),
  );
  await openOfficePage(officePage, 'Stuck payments');
  await officePage
    .getByRole('row', { name: '₦10,150.00' })
    .getByRole('button', { name: 'Close' })
    .click();
  await submitDialog(officePage, 'Close as failed', { Reason: 'The processor has no charge' });
  await expect(officePage.getByText('No payments are stuck')).toBeVisible();
  expect(await payer.getPayment(payment.id)).toMatchObject({ status: 'failed' });
});
