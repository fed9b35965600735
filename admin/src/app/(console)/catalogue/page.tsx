'use client';

import { formatNumber } from '@mohir-usta/common/amounts';
import { Package, Pencil, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/api/generated/types.gen';
import { useProducts, type ProductFilters } from '@/api/products';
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
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { ProductDialog } from './ProductDialog';

export default function CataloguePage(): ReactNode {
  const { t } = useTranslation();
  const filters = useUrlFilters<ProductFilters>(['search', 'series', 'state']);
  const list = useProducts(filters);
  const [editor, setEditor] = useState<{ product?: Product } | null>(null);

  return (
    <Page
      title={t('shell.pages.catalogue')}
      subtitle={t('catalogue.subtitle')}
      actions={
        <Button variant="accent" icon={Plus} onClick={() => setEditor({})}>
          {t('catalogue.add')}
        </Button>
      }
    >
      <DataTable
        label={t('shell.pages.catalogue')}
        list={list}
        urlFilters={filters}
        emptyState={
          <StateView
            icon={Package}
            title={t('catalogue.empty.title')}
            text={t('catalogue.empty.text')}
          />
        }
        toolbar={
          <>
            <SearchFilter label={t('catalogue.search')} />
            <SelectFilter
              name="series"
              label={t('catalogue.series')}
              options={createOptions(t('productSeries', { returnObjects: true }))}
            />
            <SelectFilter
              name="state"
              label={t('general.state')}
              options={createOptions(t('catalogue.states', { returnObjects: true }))}
            />
          </>
        }
        columns={[
          {
            header: t('catalogue.modelName'),
            renderCell: ({ modelName, series }) => (
              <RecordSummary title={modelName} caption={t(`productSeries.${series}`)} />
            ),
          },
          {
            header: t('catalogue.serialPrefix'),
            renderCell: (product) => <Badge tone="neutral">{product.serialPrefix}</Badge>,
          },
          {
            header: t('general.state'),
            renderCell: ({ active }) => (
              <Badge tone={active ? 'success' : 'neutral'}>
                {t(`catalogue.states.${active ? 'active' : 'inactive'}`)}
              </Badge>
            ),
          },
          {
            header: t('catalogue.price'),
            isRightAligned: true,
            renderCell: (product) => formatNumber(product.priceUzs),
          },
          {
            header: t('catalogue.baseBonus'),
            isRightAligned: true,
            renderCell: (product) => formatNumber(product.baseBonusUzs),
          },
          {
            header: t('general.actions'),
            isRightAligned: true,
            renderCell: (product) => (
              <IconButton
                icon={Pencil}
                label={t('general.edit')}
                onClick={() => setEditor({ product })}
              />
            ),
          },
        ]}
      />
      {editor && <ProductDialog product={editor.product} onClose={() => setEditor(null)} />}
    </Page>
  );
}
