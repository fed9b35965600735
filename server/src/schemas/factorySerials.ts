import { z } from 'zod';
import { installationStateSchema } from './enums.js';
import { searchSchema } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const factorySerialSchema = z
  .object({
    id: z.string(),
    serial: z.string(),
    modelName: z.string().nullable(),
    importedAt: z.date(),
    /** The pending or approved installation of this unit. */
    installation: z
      .object({ id: z.string(), state: installationStateSchema, installerName: z.string() })
      .nullable(),
  })
  .meta({ id: 'FactorySerial' });
export type FactorySerialView = z.output<typeof factorySerialSchema>;

export const factorySerialQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type FactorySerialQuery = z.output<typeof factorySerialQuerySchema>;

const importRowErrorSchema = z
  .object({
    /** Null unless the workbook has several sheets. */
    sheetName: z.string().nullable(),
    rowNumber: z.int(),
    code: z.enum([
      'missing_serial',
      'invalid_serial',
      'rounded_serial',
      'serial_above_header',
      'unknown_model',
      'conflicting_model',
    ]),
    value: z.string(),
  })
  .meta({ id: 'ImportRowError' });
export type ImportRowError = z.output<typeof importRowErrorSchema>;

export const serialImportResultSchema = z
  .object({
    importedCount: z.int(),
    /** Serials that were already listed and whose model the file changed. */
    updatedCount: z.int(),
    duplicateCount: z.int(),
    invalidCount: z.int(),
    /** The first 1,000 invalid rows. */
    rowErrors: z.array(importRowErrorSchema),
    /** Sheets with content but without a serial column. */
    skippedSheetNames: z.array(z.string()),
  })
  .meta({ id: 'SerialImportResult' });
export type SerialImportResult = z.output<typeof serialImportResultSchema>;
