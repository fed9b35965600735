import writeExcelFile from 'write-excel-file/node';
import { getBody } from '../requests.js';

/** Sends the import request. `content` is CSV text or a file's bytes. */
export function importSerials(admin, content) {
  return admin.api
    .post('/admin/factory-serials/import')
    .attach('file', Buffer.from(content), 'serials');
}

/** Returns an XLSX file with one sheet per property of `rowsBySheetName`. */
export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeExcelFile(sheets).toBuffer();
}

/** Returns the first page of the factory list as `[serial, modelName]` pairs. */
export async function listFactoryUnits(admin, query) {
  const { items } = await getBody(admin, '/admin/factory-serials', query);
  return items.map(({ serial, modelName }) => [serial, modelName]);
}
