import { downloadFile } from './downloadFile';
import { adminExportInstallations, adminExportStatements } from './generated/sdk.gen';
import type { InstallationFilters } from './installations';
import type { StatementFilters } from './statements';
import { useAction, type Action } from './useAction';

export function useInstallationExport(query: InstallationFilters): Action<void> {
  return useAction(() => downloadFile(adminExportInstallations({ query })));
}

export function useStatementExport(query: StatementFilters): Action<void> {
  return useAction(() => downloadFile(adminExportStatements({ query })));
}
