import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '@/api/generated/types.gen';
import { AuditValue } from './AuditValue';
import { listChanges } from './listChanges';

const VISIBLE_CHANGE_COUNT = 3;

export function ChangeSummary({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const changes = listChanges(entry);
  const hiddenCount = changes.length - VISIBLE_CHANGE_COUNT;
  return (
    <div className="max-w-52 min-w-44 text-sm wrap-anywhere text-text-secondary xl:max-w-sm">
      {changes.slice(0, VISIBLE_CHANGE_COUNT).map(({ field, oldValue, newValue }) => (
        <p key={field} className="line-clamp-2">
          {t(`audit.fields.${field}`)}:{' '}
          {oldValue !== null && (
            <>
              <del>
                <AuditValue action={entry.action} field={field} value={oldValue} />
              </del>
              {' → '}
            </>
          )}
          <span className="font-semibold text-text">
            <AuditValue action={entry.action} field={field} value={newValue} />
          </span>
        </p>
      ))}
      {hiddenCount > 0 && t('audit.moreChanges', { count: hiddenCount })}
    </div>
  );
}
