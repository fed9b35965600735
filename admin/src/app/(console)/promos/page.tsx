'use client';

import type { Tone } from '@mohir-usta/common/colors';
import { formatDate } from '@mohir-usta/common/dates';
import { BadgePercent, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Promo, PromoState } from '@/api/generated/types.gen';
import { useAllProducts } from '@/api/products';
import { usePromos, type PromoFilters } from '@/api/promos';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { createOptions } from '@/components/form/Select';
import { Page } from '@/components/Page';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { PromoActions } from './PromoActions';
import { PromoDialog } from './PromoDialog';

const STATE_TONES: Record<PromoState, Tone> = {
  active: 'success',
  scheduled: 'info',
  ended: 'neutral',
};

export default function PromosPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<PromoFilters>(['search', 'state']);
  const list = usePromos(filters);
  const { data: products = [] } = useAllProducts();
  const [isCreating, setIsCreating] = useState(false);

  function renderSummary({ title, extraPct, productIds }: Promo): ReactNode {
    const modelNames = products
      .filter(({ id }) => productIds.includes(id))
      .map(({ modelName }) => modelName);
    const percentage = (
      <span className="min-w-16 shrink-0 rounded-xl bg-accent p-2 text-center font-extrabold text-primary">
        +{extraPct}%
      </span>
    );
    return <RecordSummary title={title} caption={modelNames.join(', ')} leading={percentage} />;
  }

  return (
    <Page
      title={t('shell.pages.promos')}
      subtitle={t('promos.subtitle')}
      actions={
        <Button variant="accent" icon={Plus} onClick={() => setIsCreating(true)}>
          {t('promos.add')}
        </Button>
      }
    >
      <DataTable
        label={t('shell.pages.promos')}
        list={list}
        urlFilters={filters}
        emptyState={
          <StateView
            icon={BadgePercent}
            title={t('promos.empty.title')}
            text={t('promos.empty.text')}
          />
        }
        toolbar={
          <>
            <SearchFilter label={t('promos.search')} />
            <SelectFilter
              name="state"
              label={t('general.state')}
              options={createOptions(t('promos.states', { returnObjects: true }))}
            />
          </>
        }
        columns={[
          { header: t('promos.name'), renderCell: renderSummary },
          {
            header: t('promos.period'),
            renderCell: ({ startsAt, endsAt }) => (
              <>
                <span className="whitespace-nowrap">{formatDate(startsAt)} –</span>{' '}
                <span className="whitespace-nowrap">{formatDate(endsAt)}</span>
              </>
            ),
          },
          {
            header: t('general.state'),
            renderCell: ({ state }) => (
              <Badge tone={STATE_TONES[state]}>{t(`promos.states.${state}`)}</Badge>
            ),
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: (promo) => <PromoActions promo={promo} />,
          },
        ]}
      />
      {isCreating && <PromoDialog onClose={() => setIsCreating(false)} />}
    </Page>
  );
}
