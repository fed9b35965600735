import { formatNumber } from '@mohir-usta/common/amounts';
import { CircleCheck, Clock, CreditCard, SlidersHorizontal, Wallet } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { useWallet } from '@/api/wallets';
import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { StatCard } from '@/components/StatCard';
import { AdjustmentDialog } from './AdjustmentDialog';
import { WalletHistory } from './WalletHistory';

const TOTALS = [
  { name: 'available', icon: Wallet, tone: 'accent' },
  { name: 'confirmed', icon: CircleCheck, tone: 'success' },
  { name: 'pending', icon: Clock, tone: 'pending' },
  { name: 'paid', icon: CreditCard, tone: 'info' },
] as const;

export function WalletSection({ installer }: { installer: InstallerDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useWallet(installer.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Section
      title={t('wallet.title')}
      actions={
        installer.accountState !== 'deleted' && (
          <Button
            variant="outline"
            icon={SlidersHorizontal}
            disabled={!query.data}
            onClick={() => setIsDialogOpen(true)}
          >
            {t('wallet.adjust.action')}
          </Button>
        )
      }
    >
      <QueryContent query={query}>
        {(wallet) => (
          <div className="grid grid-cols-2 gap-4 xl:grid-cols-4">
            {TOTALS.map(({ name, icon, tone }) => (
              <StatCard
                key={name}
                icon={icon}
                tone={tone}
                label={t(`wallet.totals.${name}`)}
                value={formatNumber(wallet[`${name}Uzs`])}
              />
            ))}
            {isDialogOpen && (
              <AdjustmentDialog
                installerId={installer.id}
                availableUzs={wallet.availableUzs}
                onClose={() => setIsDialogOpen(false)}
              />
            )}
          </div>
        )}
      </QueryContent>
      <WalletHistory installerId={installer.id} />
    </Section>
  );
}
