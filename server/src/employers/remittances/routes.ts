import { REMITTANCE_STATE_LABELS, remittancesApi } from '@rumbu/contract/staff/remittances';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../../dependencies';
import { createCsvDownload } from '../../http/download';
import { registerRoute } from '../../http/route';
import { getEmployerId } from '../access';
import { cancelRemittance, confirmRemittance, rejectRemittance } from './decisions';
import { listLinkedMembers } from './linked-members';
import { getRemittance, listRemittanceRows, listRemittances } from './queries';
import { previewRemittance, readUpload, submitRemittance } from './submission';

export function registerRemittanceRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, remittancesApi.downloadTemplate, async ({ actor, reply }) => {
    const members = await listLinkedMembers(db, getEmployerId(actor));
    return createCsvDownload(reply, 'remittance-template.csv', {
      headers: ['Full name', 'Member number', 'Email', 'Amount'],
      rows: members
        .filter((member) => member.accountId !== null)
        .map((member) => [member.fullName, member.memberNumber, member.listedEmail, null]),
    });
  });

  registerRoute(app, remittancesApi.previewRemittance, async ({ actor, query, body }) =>
    previewRemittance(db, await readUpload(dependencies, actor, query.month, body)),
  );

  registerRoute(app, remittancesApi.submitRemittance, async ({ actor, query, body }) => {
    const upload = await readUpload(dependencies, actor, query.month, body);
    const remittanceId = await runInTransaction(dependencies, (scope) =>
      submitRemittance(scope, actor, upload),
    );
    return getRemittance(db, actor, remittanceId);
  });

  registerRoute(app, remittancesApi.listRemittances, ({ actor, query }) =>
    listRemittances(db, actor, query),
  );

  registerRoute(app, remittancesApi.getRemittance, ({ actor, params }) =>
    getRemittance(db, actor, params.remittanceId),
  );

  registerRoute(app, remittancesApi.listRows, async ({ actor, params, query }) =>
    listRemittanceRows(db, await getRemittance(db, actor, params.remittanceId), query),
  );

  registerRoute(app, remittancesApi.exportRows, async ({ actor, params, reply }) => {
    const remittance = await getRemittance(db, actor, params.remittanceId);
    const { reference, employerName, month, state, rowCount } = remittance;
    const { items } = await listRemittanceRows(db, remittance, { limit: rowCount });
    return createCsvDownload(reply, `remittance-${reference}.csv`, {
      headers: [
        'Remittance',
        'Employer',
        'Month',
        'Status',
        'Full name',
        'Member number',
        'Amount',
        'Fee',
        'Transaction',
      ],
      rows: items.map((row) => [
        reference,
        employerName,
        month,
        REMITTANCE_STATE_LABELS[state].label,
        row.fullName,
        row.memberNumber,
        row.amount,
        row.fee,
        row.transactionReference,
      ]),
    });
  });

  registerRoute(app, remittancesApi.cancelRemittance, async ({ actor, params }) => {
    await runInTransaction(dependencies, (scope) =>
      cancelRemittance(scope, actor, params.remittanceId),
    );
    return {};
  });

  registerRoute(app, remittancesApi.confirmRemittance, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      confirmRemittance(scope, actor, params.remittanceId, body),
    );
    return {};
  });

  registerRoute(app, remittancesApi.rejectRemittance, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      rejectRemittance(scope, actor, params.remittanceId, body.reason),
    );
    return {};
  });
}
