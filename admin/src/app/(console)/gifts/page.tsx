'use client';

import { formatNumber } from '@mohir-usta/common/amounts';
import { GiftIcon, Pencil, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gift } from '@/api/generated/types.gen';
import { useGifts, type GiftFilters } from '@/api/gifts';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { createOptions } from '@/components/form/Select';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { DataTable } from '@/components/table/DataTable';
import { SearchFilter } from '@/components/table/SearchFilter';
import { SelectFilter } from '@/components/table/SelectFilter';
import { Thumbnail } from '@/components/Thumbnail';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { GiftDialog } from './GiftDialog';
import { GiftTabs } from './GiftTabs';

function GiftStateBadge({ gift }: { gift: Gift }): ReactNode {
  const { t } = useTranslation();
  if (!gift.active) return <Badge tone="neutral">{t('gifts.states.inactive')}</Badge>;
  if (gift.stock === 0) return <Badge tone="danger">{t('gifts.outOfStock')}</Badge>;
  return <Badge tone="success">{t('gifts.states.active')}</Badge>;
}

export default function GiftsPage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<GiftFilters>(['search', 'state']);
  const list = useGifts(filters);
  const [editor, setEditor] = useState<{ gift?: Gift } | null>(null);
  const latestGift = list.query.data?.items.find(({ id }) => id === editor?.gift?.id);

  return (
    <Page title={t('shell.pages.gifts')} subtitle={t('gifts.subtitle')} actions={<GiftTabs />}>
      <DataTable
        label={t('shell.pages.gifts')}
        list={list}
        urlFilters={filters}
        emptyState={
          <StateView icon={GiftIcon} title={t('gifts.empty.title')} text={t('gifts.empty.text')} />
        }
        toolbar={
          <>
            <SearchFilter label={t('gifts.search')} />
            <SelectFilter
              name="state"
              label={t('general.state')}
              options={createOptions(t('gifts.states', { returnObjects: true }))}
            />
            <Button variant="accent" icon={Plus} className="ml-auto" onClick={() => setEditor({})}>
              {t('gifts.add')}
            </Button>
          </>
        }
        columns={[
          {
            header: t('gifts.gift'),
            renderCell: ({ name, description, imageUrl }) => (
              <RecordSummary
                title={name}
                caption={<span className="line-clamp-1 max-w-md wrap-anywhere">{description}</span>}
                leading={<Thumbnail fileUrl={imageUrl} className="size-14" />}
              />
            ),
          },
          { header: t('general.state'), renderCell: (gift) => <GiftStateBadge gift={gift} /> },
          {
            header: t('gifts.cost'),
            isRightAligned: true,
            renderCell: (gift) => formatNumber(gift.costUzs),
          },
          {
            header: t('gifts.stock'),
            isRightAligned: true,
            renderCell: (gift) => formatNumber(gift.stock),
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: (gift) => (
              <IconButton
                icon={Pencil}
                label={t('general.edit')}
                onClick={() => setEditor({ gift })}
              />
            ),
          },
        ]}
      />
      {editor && <GiftDialog gift={latestGift ?? editor.gift} onClose={() => setEditor(null)} />}
    </Page>
  );
}
