import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '@/api/generated/types.gen';
import { TextLink } from '@/components/TextLink';
import { ImageLink } from './ImageLink';

/** The lists of the records that have no page of their own, by target type. */
const LIST_PATHS: Record<string, string> = {
  administrator: '/settings',
  product: '/catalogue',
  promo: '/promos',
  gift: '/gifts',
  news: '/news',
};

/** Names the record that an entry concerns, as a link where the console has a page for it. */
export function AuditTarget({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { action, targetId, targetName, installerId } = entry;
  const targetType = action.slice(0, action.indexOf('.'));

  switch (targetType) {
    case 'installation':
      return targetId && <TextLink href={`/installations/${targetId}`}>{targetName}</TextLink>;
    case 'service_request':
      return (
        <TextLink href={`/service-requests/${targetId}`}>
          {t('serviceRequestTitle', { number: Number(targetName) })}
        </TextLink>
      );
    case 'chat':
      return (
        <TextLink href={`/support?threadId=${installerId}`}>{t('shell.pages.support')}</TextLink>
      );
    case 'status_rules':
      return <TextLink href="/settings">{t('shell.pages.settings')}</TextLink>;
    case 'factory_serials':
      return <TextLink href="/factory-serials">{t('shell.pages.factorySerials')}</TextLink>;
    case 'file':
      return targetId && <ImageLink fileId={targetId} />;
  }

  const listPath = LIST_PATHS[targetType];
  if (!listPath || !targetName || action === 'promo.delete') return targetName;
  return (
    <TextLink href={{ pathname: listPath, query: { search: targetName } }}>{targetName}</TextLink>
  );
}
