'use client';

import { useParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceRequest } from '@/api/serviceRequests';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { QueryContent } from '@/components/QueryContent';
import { CompletionSection } from './CompletionSection';
import { RequestActions } from './RequestActions';
import { RequestHistory } from './RequestHistory';
import { RequestOverview } from './RequestOverview';

export default function ServiceRequestPage(): ReactNode {
  const { t } = useTranslation();
  const query = useServiceRequest(useParams<{ id: string }>().id);

  return (
    <Page
      title={
        query.data ? t('serviceRequestTitle', { number: query.data.number }) : t('service.request')
      }
      subtitle={query.data?.regionName}
      parent={{ href: '/service-requests', label: t('shell.pages.service') }}
      actions={query.data && <RequestActions request={query.data} />}
    >
      <QueryContent query={query}>
        {(request) => (
          <>
            {request.isOverdue && (
              <Notice tone="pending">
                {t(`service.overdueText.${request.state === 'open' ? 'open' : 'taken'}`)}
              </Notice>
            )}
            <div className="grid grid-cols-2 items-start gap-6">
              <div className="flex flex-col gap-3">
                <RequestOverview request={request} />
              </div>
              <div className="flex flex-col gap-3">
                <CompletionSection request={request} />
                <RequestHistory events={request.history} />
              </div>
            </div>
          </>
        )}
      </QueryContent>
    </Page>
  );
}
