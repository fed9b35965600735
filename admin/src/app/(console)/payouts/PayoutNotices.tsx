import { formatDateTime } from '@mohir-usta/common/dates';
import { formatPhone } from '@mohir-usta/common/phone';
import { Ban, Lock, TriangleAlert } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentAdministrator } from '@/api/auth';
import type { AdminPayout } from '@/api/generated/types.gen';
import { Notice } from '@/components/Notice';

function ClaimNotice({ payout }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  const administratorId = useCurrentAdministrator().data?.id;
  if (payout.state !== 'requested' || !payout.claimedAt || !payout.claimedByName) return null;

  const time = formatDateTime(payout.claimedAt);
  return payout.claimedBy === administratorId ? (
    <Notice tone="info" icon={Lock} title={t('payouts.claim.own')}>
      {t('payouts.claim.ownText', { time })}
    </Notice>
  ) : (
    <Notice tone="pending" icon={Lock} title={t('payouts.claim.other')}>
      {t('payouts.claim.otherText', { name: payout.claimedByName, time })}
    </Notice>
  );
}

export function PayoutNotices({ payout }: { payout: AdminPayout }): ReactNode {
  const { t } = useTranslation();
  const { holdReason, rejectReason, sharedCardAccounts } = payout;
  return (
    <>
      <ClaimNotice payout={payout} />
      {holdReason && (
        <Notice tone="danger" icon={Ban}>
          {t(`errors.${holdReason}`)}
        </Notice>
      )}
      {rejectReason && (
        <Notice tone="danger" title={t('general.reason')}>
          {rejectReason}
        </Notice>
      )}
      {sharedCardAccounts.length > 0 && (
        <Notice tone="danger" icon={TriangleAlert} title={t('payouts.sharedCard.title')}>
          <ul>
            {sharedCardAccounts.map(({ id, fullName, phone, accountState }) => (
              <li key={id}>
                <Link href={`/installers/${id}`} prefetch={false} className="underline">
                  {fullName}
                </Link>
                {` · ${formatPhone(phone)} · ${t(`accountState.${accountState}`)}`}
              </li>
            ))}
          </ul>
        </Notice>
      )}
    </>
  );
}
