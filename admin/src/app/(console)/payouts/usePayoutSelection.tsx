import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentAdministrator } from '@/api/auth';
import type { AdminPayout } from '@/api/generated/types.gen';
import { Checkbox } from '@/components/form/Checkbox';
import type { Column } from '@/components/table/DataTable';

interface PayoutSelection {
  selectedPayouts: AdminPayout[];
  selectionColumn: Column<AdminPayout>;
}

/** Only visible payouts count as selected, and never one that is on hold or a colleague's. */
export function usePayoutSelection(payouts: AdminPayout[]): PayoutSelection {
  const { t } = useTranslation();
  const administratorId = useCurrentAdministrator().data?.id;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectablePayouts = payouts.filter(
    ({ holdReason, claimedBy }) => !holdReason && (!claimedBy || claimedBy === administratorId),
  );
  const selectedPayouts = selectablePayouts.filter(({ id }) => selectedIds.includes(id));

  const selectionColumn: Column<AdminPayout> = {
    header: (
      <Checkbox
        aria-label={t('payouts.selection.all')}
        disabled={selectablePayouts.length === 0}
        checked={selectedPayouts.length > 0 && selectedPayouts.length === selectablePayouts.length}
        onChange={({ target }) =>
          setSelectedIds(target.checked ? selectablePayouts.map(({ id }) => id) : [])
        }
      />
    ),
    renderCell: (payout) => (
      <Checkbox
        aria-label={t('payouts.selection.one', { name: payout.installerName })}
        disabled={!selectablePayouts.includes(payout)}
        checked={selectedPayouts.includes(payout)}
        onChange={({ target }) =>
          setSelectedIds(
            target.checked
              ? [...selectedIds, payout.id]
              : selectedIds.filter((id) => id !== payout.id),
          )
        }
      />
    ),
  };
  return { selectedPayouts, selectionColumn };
}
