import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/dialogs/Dialog';
import { AuditValue } from './AuditValue';
import { listChanges } from './listChanges';

const HEADERS = ['field', 'oldValue', 'newValue'] as const;

export function ChangesDialog({
  entry,
  onClose,
}: {
  entry: AuditEntry;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { action, actorName, createdAt } = entry;
  return (
    <Dialog
      width="medium"
      title={t('audit.actions', { returnObjects: true })[action]}
      text={`${actorName} · ${formatDateTime(createdAt)}`}
      onClose={onClose}
    >
      <Card className="overflow-hidden">
        <table aria-label={t('audit.changes')} className="w-full table-fixed text-left">
          <thead className="bg-page text-xs tracking-wider text-text-secondary uppercase">
            <tr>
              {HEADERS.map((header) => (
                <th key={header} scope="col" className="px-4 py-3 font-semibold first:w-40">
                  {t(`audit.${header}`)}
                </th>
              ))}
            </tr>
          </thead>
          <tbody className="align-top wrap-anywhere whitespace-pre-line">
            {listChanges(entry).map(({ field, oldValue, newValue }) => (
              <tr key={field} className="border-t border-divider *:px-4 *:py-2.5">
                <th scope="row" className="font-semibold">
                  {t(`audit.fields.${field}`)}
                </th>
                <td className="text-text-secondary">
                  <AuditValue action={action} field={field} value={oldValue} />
                </td>
                <td>
                  <AuditValue action={action} field={field} value={newValue} />
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </Card>
    </Dialog>
  );
}
