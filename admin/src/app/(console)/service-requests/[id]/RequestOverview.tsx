import { formatUzs } from '@mohir-usta/common/amounts';
import { formatCoordinates } from '@mohir-usta/common/coordinates';
import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminServiceRequest } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { RecordSummary } from '@/components/RecordSummary';
import { Section } from '@/components/Section';
import { RequestBadges } from '../RequestBadges';

export function RequestOverview({ request }: { request: AdminServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { backupPhone, installerName, installerPhone } = request;
  return (
    <>
      <Section title={t('service.request')}>
        <Card className="p-4">
          <p className="text-sm text-text-secondary">{t('service.problem')}</p>
          <p className="font-semibold wrap-anywhere whitespace-pre-line">{request.problem}</p>
        </Card>
        <DetailList
          rows={[
            { label: t('general.state'), value: <RequestBadges request={request} /> },
            { label: t('service.model'), value: request.modelName },
            { label: t('service.feePayer'), value: t(`feePayer.${request.feePayer}`) },
            { label: t('service.fee'), value: formatUzs(request.feeUzs), isTotal: true },
          ]}
        />
      </Section>
      <Section title={t('service.customer')}>
        <DetailList
          rows={[
            { label: t('service.customerName'), value: request.customerName },
            { label: t('general.phone'), value: formatPhone(request.customerPhone) },
            { label: t('service.backupPhone'), value: backupPhone && formatPhone(backupPhone) },
            {
              label: t('service.address'),
              value: <span className="wrap-anywhere">{request.address}</span>,
            },
            { label: t('service.coordinates'), value: formatCoordinates(request) },
          ]}
        />
      </Section>
      {installerName !== null && (
        <Section title={t('general.installer')}>
          <Card className="p-4">
            <RecordSummary
              title={formatInstallerName(installerName)}
              href={`/installers/${request.takenBy}`}
              caption={installerPhone && formatPhone(installerPhone)}
              leading={<Avatar fullName={installerName} />}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
