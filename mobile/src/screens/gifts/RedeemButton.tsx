import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gift, GiftOrder, GiftOrderInput } from '../../api/generated/types.gen';
import type { SpendingMutation } from '../../api/useSpendingMutation';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { SpendButton } from '../wallet/SpendButton';
import { RedemptionSummary } from './RedemptionSummary';

interface RedeemButtonProps {
  gift: Gift;
  availableUzs: number;
  /** The unconfirmed order may have used the balance or the stock, so neither blocks its retry. */
  isRetry: boolean;
  redemption: SpendingMutation<GiftOrderInput, GiftOrder>;
}

export function RedeemButton({
  gift,
  availableUzs,
  isRetry,
  redemption,
}: RedeemButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingUzs = availableUzs - gift.costUzs;

  function getDisabledReason(): string | undefined {
    if (!isOnline) return t('gifts.offline');
    if (isRetry) return undefined;
    if (gift.stock === 0) return t('errors.gift_out_of_stock');
    return remainingUzs < 0 ? t('errors.insufficient_balance') : undefined;
  }

  /** A retry can return an order that an administrator has decided meanwhile. */
  function openDecidedOrder({ id, state }: GiftOrder): void {
    if (state !== 'placed') navigation.replace('GiftOrder', { id });
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    redemption.reset();
  }

  return (
    <>
      <SpendButton
        label={t('gifts.redeem')}
        disabledReason={getDisabledReason()}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('gifts.confirm.title')}
          confirmLabel={t('gifts.confirm.action')}
          isBusy={redemption.isPending}
          onConfirm={() =>
            redemption.mutate(
              { giftId: gift.id, costUzs: gift.costUzs },
              { onSuccess: openDecidedOrder },
            )
          }
          onClose={closeSheet}
        >
          <RedemptionSummary gift={gift} availableUzs={isRetry ? null : availableUzs} />
          <ErrorNotice error={redemption.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
