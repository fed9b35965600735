import { MAX_EXPORTED_STATEMENT_COUNT } from '../../config/limits.js';
import type { Download } from '../../schemas/responses.js';
import type { Statement, StatementFilter } from '../../schemas/statements.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';
import { createSpreadsheet, type SpreadsheetColumn } from '../spreadsheets/createSpreadsheet.js';
import { countStatements, listStatements } from '../statements/statementQueries.js';
import { createRowLimitError, requireAllItems } from './exportLimits.js';
import { formatInstallerName } from './formatInstallerName.js';

const COLUMNS: SpreadsheetColumn<Statement>[] = [
  { header: 'Usta', width: 32, getValue: (row) => formatInstallerName(row.fullName) },
  { header: 'Telefon', width: 16, getValue: (row) => row.phone },
  { header: 'Hudud', width: 26, getValue: (row) => row.regionName },
  { header: 'Boshlang‘ich qoldiq', width: 20, getValue: (row) => row.openingUzs },
  { header: 'Kirim', width: 14, getValue: (row) => row.creditUzs },
  { header: 'Chiqim', width: 14, getValue: (row) => row.debitUzs },
  { header: 'Yakuniy qoldiq', width: 16, getValue: (row) => row.closingUzs },
  { header: 'Kirim: bonuslar', width: 18, getValue: (row) => row.bonusUzs },
  { header: 'Kirim: tuzatishlar', width: 18, getValue: (row) => row.creditAdjustmentUzs },
  { header: 'Kirim: qaytarilgan', width: 18, getValue: (row) => row.refundUzs },
  { header: 'Chiqim: pul yechish', width: 20, getValue: (row) => row.payoutUzs },
  { header: 'Chiqim: sovg‘alar', width: 18, getValue: (row) => row.giftUzs },
  { header: 'Chiqim: tuzatishlar', width: 20, getValue: (row) => row.debitAdjustmentUzs },
];

export async function exportStatements(
  context: ServiceContext,
  actorId: string,
  filter: StatementFilter,
): Promise<Download> {
  const limit = MAX_EXPORTED_STATEMENT_COUNT;
  // Counting takes milliseconds, whereas listing sums the ledger of every installer.
  if ((await countStatements(filter)) > limit) throw createRowLimitError(limit);
  const rows = requireAllItems(await listStatements({ ...filter, limit }));
  await recordAuditEntry(context, {
    actorId,
    action: 'statement.export',
    // The search text can be a name or phone, which account deletion could not erase here.
    newValues: { ...filter, search: undefined, rowCount: rows.length },
  });
  return createSpreadsheet(`hisobot-${filter.month}.xlsx`, COLUMNS, rows);
}
