import type { Download } from '../../schemas/responses.js';
import { createSpreadsheet } from '../spreadsheets/createSpreadsheet.js';

const TEMPLATE_ROW_COUNT = 1_000;

/** The empty cells have the text format, so a spreadsheet does not round a serial typed there. */
export function createImportTemplate(): Promise<Download> {
  return createSpreadsheet(
    'zavod-seriya-raqamlari.xlsx',
    [
      { header: 'Seriya raqami', width: 28, getValue: () => '' },
      { header: 'Model', width: 28, getValue: () => '' },
    ],
    Array.from({ length: TEMPLATE_ROW_COUNT }),
  );
}
