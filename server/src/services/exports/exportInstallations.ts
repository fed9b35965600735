import type { z } from 'zod';
import { MAX_EXPORTED_INSTALLATION_COUNT } from '../../config/limits.js';
import type { InstallationState } from '../../models/Installation.js';
import type {
  AdminInstallation,
  installationFilterSchema,
} from '../../schemas/adminInstallations.js';
import type { Download } from '../../schemas/responses.js';
import { getTashkentDay } from '../../time/tashkent.js';
import { getInstaller } from '../accounts/installerQueries.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { listAdminInstallations } from '../installations/adminInstallationQueries.js';
import type { ServiceContext } from '../ServiceContext.js';
import { createSpreadsheet, type SpreadsheetColumn } from '../spreadsheets/createSpreadsheet.js';
import { requireAllItems } from './exportLimits.js';
import { formatInstallerName } from './formatInstallerName.js';

const STATE_LABELS: Record<InstallationState, string> = {
  pending: 'Kutilmoqda',
  approved: 'Tasdiqlangan',
  rejected: 'Rad etilgan',
};

const COLUMNS: SpreadsheetColumn<AdminInstallation>[] = [
  { header: 'Seriya raqami', width: 24, getValue: (row) => row.serial },
  { header: 'Model', width: 22, getValue: (row) => row.modelName },
  { header: 'Usta', width: 32, getValue: (row) => formatInstallerName(row.installerName) },
  { header: 'Hudud', width: 26, getValue: (row) => row.regionName },
  { header: 'Holat', width: 14, getValue: (row) => STATE_LABELS[row.state] },
  { header: 'Asosiy bonus', width: 14, getValue: (row) => row.bonusBase },
  { header: 'Daraja, %', width: 10, getValue: (row) => row.statusPct },
  { header: 'Aksiya, %', width: 10, getValue: (row) => row.promoPct },
  { header: 'Jami bonus', width: 14, getValue: (row) => row.bonusTotal },
  { header: 'Yuborilgan', width: 18, getValue: (row) => row.submittedAt },
  { header: 'Qabul qilingan', width: 18, getValue: (row) => row.receivedAt },
  { header: 'Tekshirilgan', width: 18, getValue: (row) => row.reviewedAt },
  { header: 'Rad etish sababi', width: 48, getValue: (row) => row.rejectReason },
];

export async function exportInstallations(
  context: ServiceContext,
  actorId: string,
  filter: z.output<typeof installationFilterSchema>,
): Promise<Download> {
  const installer = filter.userId ? await getInstaller(filter.userId) : undefined;
  const rows = requireAllItems(
    await listAdminInstallations({
      ...filter,
      order: 'newest',
      limit: MAX_EXPORTED_INSTALLATION_COUNT,
    }),
  );
  await recordAuditEntry(context, {
    actorId,
    action: 'installation.export',
    installerId: installer?.id,
    // The search text can be a name or phone, which account deletion could not erase here.
    newValues: { ...filter, search: undefined, userId: undefined, rowCount: rows.length },
  });
  const fileName = `ornatishlar-${getTashkentDay(context.clock.getTime())}.xlsx`;
  return createSpreadsheet(fileName, COLUMNS, rows);
}
