import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { selectRows } from '../../src/database/queries.js';
import { createProduct } from '../support/factories/catalogue.js';
import {
  createApprovedInstallation,
  createInstallation,
} from '../support/factories/installations.js';
import { createPayout } from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody, sendInParallel } from '../support/requests.js';
import { server, setUpTestServer } from '../support/testServer.js';
import { createInstallerWithCard, sendDecision } from './ledgerActions.js';

setUpTestServer();

/** Approves, reverses, rejects, pays and changes regions for four installers at once. */
async function runConcurrentActivity() {
  const admin = await createAdmin();
  const { id: productId } = await createProduct();
  await sendInParallel(4, async (index) => {
    const installer = await createInstallerWithCard();
    const [reversed] = await sendInParallel(3, (dayIndex) =>
      createApprovedInstallation(installer, admin, {
        productId,
        submittedAt: `2027-01-1${dayIndex}T19:30:00Z`,
      }),
    );
    const rejected = await createInstallation(installer, { productId });
    const paidPayout = await createPayout(installer, 50_000);
    const rejectedPayout = await createPayout(installer, 70_000);
    await Promise.all([
      sendDecision(admin, `installations/${reversed.id}/reverse`),
      sendDecision(admin, `installations/${rejected.id}/reject`),
      sendDecision(admin, `payouts/${paidPayout.id}/mark-paid`),
      sendDecision(admin, `payouts/${rejectedPayout.id}/reject`),
      admin.api
        .patch(`/admin/users/${installer.id}`)
        .send({ regionId: index % 2 ? 'UZ-BU' : 'UZ-NG' })
        .expect(200),
    ]);
  });
}

/** Returns an open transaction and the installer whose ledger it writes. */
async function beginTransaction() {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("SET lock_timeout = '1s'; BEGIN");
  return { client, installer: await createInstaller() };
}

function insertAdjustment({ client, installer }, amountUzs) {
  return client.query(
    `INSERT INTO wallet_txs (id, user_id, type, amount_uzs, state, ref_id, title, created_at, confirmed_at)
     VALUES ($1, $2, 'adjustment', $3, 'confirmed', $1, '', $4, $4)`,
    [randomUUID(), installer.id, amountUzs, server.context.clock.getTime()],
  );
}

it.each([
  ['region', 'u.region_id'],
  ['product', 'i.product_id::text'],
])(
  'equals plain sums of the installations by %s after concurrent changes',
  async (metric, column) => {
    await runConcurrentActivity();

    const totals = await selectRows(
      `SELECT day, subject, sum(row_count) AS count, sum(amount_uzs) FROM daily_totals
     WHERE metric = $metric GROUP BY 1, 2 HAVING (sum(row_count), sum(amount_uzs)) <> (0, 0) ORDER BY 1, 2`,
      { metric },
    );

    expect(totals).toEqual(
      await selectRows(
        `SELECT (i.submitted_at AT TIME ZONE 'Asia/Tashkent')::date AS day, ${column} AS subject,
         count(*), sum(i.bonus_total)
       FROM installations i JOIN users u ON u.id = i.user_id
       WHERE i.state = 'approved' GROUP BY 1, 2 ORDER BY 1, 2`,
      ),
    );
  },
);

it('equals plain sums of the ledger after concurrent changes', async () => {
  await runConcurrentActivity();

  const totals = await selectRows(
    "SELECT subject, sum(amount_uzs) FROM daily_totals WHERE metric = 'movement' GROUP BY 1 ORDER BY 1",
  );

  expect(totals).toEqual(
    await selectRows(
      `SELECT replace(type, 'adjustment', 'debit_adjustment') AS subject, sum(amount_uzs)
       FROM wallet_txs WHERE type = 'payout' OR state = 'confirmed' GROUP BY 1
       UNION ALL
       SELECT 'refund', -sum(amount_uzs) FROM wallet_txs WHERE type = 'payout' AND state = 'cancelled'
       ORDER BY 1`,
    ),
  );
});

it('lets two open transactions update the same totals in opposite order', async () => {
  const admin = await createAdmin();
  const [first, second] = [await beginTransaction(), await beginTransaction()];
  await insertAdjustment(first, 9_000);
  await insertAdjustment(first, -900);
  await first.client.query('COMMIT AND CHAIN');

  await insertAdjustment(first, 1_000);
  await insertAdjustment(second, -200);
  await insertAdjustment(second, 2_000);
  await insertAdjustment(first, -100);
  await Promise.all([first.client.query('COMMIT'), second.client.query('COMMIT')]);

  expect(await getBody(admin, '/admin/statements/totals', { month: '2027-01' })).toMatchObject({
    creditUzs: 12_000,
    debitUzs: 1_200,
  });
});
