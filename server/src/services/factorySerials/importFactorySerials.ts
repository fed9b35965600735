import { acquireTransactionLock } from '../../database/acquireTransactionLock.js';
import { selectRow } from '../../database/queries.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import type { SerialImportResult } from '../../schemas/factorySerials.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';
import type { ImportSheet } from './importSheet.js';
import { parseSerialList, type SerialList } from './parseSerialList.js';
import { loadProductLookup } from './productLookup.js';
import { readCsvSheet } from './readCsvSheet.js';
import { readXlsxSheets } from './xlsx/readXlsxSheets.js';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readSheets(content: Buffer): Promise<ImportSheet[]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError('import_unreadable_file', 'File is XLS or a password-protected workbook');
  }
  return signature === ZIP_SIGNATURE ? readXlsxSheets(content) : [await readCsvSheet(content)];
}

async function readSerialList(content: Buffer): Promise<SerialList> {
  const products = await loadProductLookup();
  return parseSerialList(await readSheets(content), products);
}

/** A row without a model keeps the stored one. Ids descend, so the list shows the file's order. */
function saveSerials(
  context: ServiceContext,
  { productIdBySerial }: SerialList,
): Promise<{ importedCount: number; updatedCount: number }> {
  return selectRow(
    `WITH file_rows AS (
       SELECT * FROM unnest($serials::text[], $productIds::uuid[],
         ARRAY(SELECT gen_random_uuid() FROM generate_series(1, $serialCount) ORDER BY 1 DESC)
       ) AS file_row (serial, product_id, id)
     ), inserted AS (
       INSERT INTO factory_serials (serial, product_id, id, imported_at)
       SELECT serial, product_id, id, $importedAt FROM file_rows
       ON CONFLICT (serial) DO NOTHING RETURNING 1
     ), updated AS (
       UPDATE factory_serials f SET product_id = r.product_id FROM file_rows r
       WHERE r.serial = f.serial AND r.product_id IS NOT NULL
         AND r.product_id IS DISTINCT FROM f.product_id
       RETURNING 1
     )
     SELECT (SELECT count(*) FROM inserted) AS "importedCount",
       (SELECT count(*) FROM updated) AS "updatedCount"`,
    {
      serials: [...productIdBySerial.keys()],
      productIds: [...productIdBySerial.values()],
      serialCount: productIdBySerial.size,
      importedAt: context.clock.getTime(),
    },
  );
}

/** Imports the valid rows of a CSV or XLSX file in one transaction, and reports the others. */
export async function importFactorySerials(
  context: ServiceContext,
  actorId: string,
  content: Buffer,
): Promise<SerialImportResult> {
  const list = await readSerialList(content);
  const { rowCount, invalidCount, rowErrors, skippedSheetNames } = list;
  return runInTransaction(async () => {
    // Concurrent files with the same serials in different orders would deadlock.
    await acquireTransactionLock('factory_serials');
    const { importedCount, updatedCount } = await saveSerials(context, list);
    const duplicateCount = rowCount - invalidCount - importedCount - updatedCount;
    const counts = { importedCount, updatedCount, duplicateCount, invalidCount };
    await recordAuditEntry(context, {
      actorId,
      action: 'factory_serials.import',
      newValues: counts,
    });
    return { ...counts, rowErrors, skippedSheetNames };
  });
}
