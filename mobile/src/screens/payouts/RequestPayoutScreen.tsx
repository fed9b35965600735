import { formatNumber, formatUzs, parseAmount } from '@mohir-usta/common/amounts';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useCards } from '../../api/cards';
import type { Payout, PayoutInput, SavedCard } from '../../api/generated/types.gen';
import { useRequestPayout } from '../../api/payouts';
import { useWallet } from '../../api/wallet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { ValueRow } from '../../components/ValueRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import {
  useUnconfirmedRequestStore,
  type UnconfirmedRequestStore,
} from '../../store/unconfirmedRequests';
import { CardRow } from '../cards/CardRow';
import { AmountCard } from '../wallet/AmountCard';
import { SpendButton } from '../wallet/SpendButton';
import { UnconfirmedNotice } from '../wallet/UnconfirmedNotice';
import { AmountField } from './AmountField';
import { CardField } from './CardField';
import { PayoutSuccess } from './PayoutSuccess';
import type { PayoutValues } from './payoutValues';

function PayoutForm({ store }: { store: UnconfirmedRequestStore<PayoutInput> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const walletQuery = useWallet();
  const cardsQuery = useCards();
  const isLoaded = walletQuery.data !== undefined && cardsQuery.data !== undefined;
  const request = useRequestPayout(store);
  const unconfirmedPayout = useStore(store).body;
  const form = useForm<PayoutValues>({
    defaultValues: {
      amountText: unconfirmedPayout ? formatNumber(unconfirmedPayout.amountUzs) : '',
      cardId: unconfirmedPayout?.cardId ?? null,
    },
  });
  const cardId = useWatch({ control: form.control, name: 'cardId' });
  const selectedCard = cardsQuery.data?.find(({ id }) => cardId === null || id === cardId);
  const [draft, setDraft] = useState<{ card: SavedCard; amountUzs: number } | null>(null);

  const openConfirmation = form.handleSubmit(({ amountText }) => {
    const amountUzs = parseAmount(amountText);
    Keyboard.dismiss();
    request.reset();
    if (selectedCard && amountUzs !== null) setDraft({ card: selectedCard, amountUzs });
  });

  /** A retry can return a payout that an administrator has decided meanwhile. */
  function openDecidedPayout({ id, state }: Payout): void {
    if (state !== 'requested') navigation.replace('Payout', { id });
  }

  if (request.data) return <PayoutSuccess payout={request.data} />;
  return (
    <Screen
      title={t('payouts.title')}
      query={walletQuery}
      footer={
        (isLoaded || !isOnline) && (
          <SpendButton
            label={t('payouts.continue')}
            disabledReason={isOnline ? undefined : t('payouts.offline')}
            onPress={openConfirmation}
          />
        )
      }
    >
      <ScrollBody onRefresh={() => Promise.all([walletQuery.refetch(), cardsQuery.refetch()])}>
        {unconfirmedPayout && !draft && (
          <UnconfirmedNotice amountUzs={unconfirmedPayout.amountUzs} />
        )}
        <QueryContent query={walletQuery} skeleton={<Skeleton hasHero rowCount={2} />}>
          {({ availableUzs }) => (
            <>
              <AmountCard label={t('wallet.available')} amountUzs={availableUzs} />
              <AmountField
                form={form}
                availableUzs={availableUzs}
                unconfirmedAmountUzs={unconfirmedPayout?.amountUzs}
              />
              <QueryContent query={cardsQuery} skeleton={<Skeleton rowCount={2} />}>
                {(cards) => (
                  <CardField control={form.control} cards={cards} selectedCard={selectedCard} />
                )}
              </QueryContent>
            </>
          )}
        </QueryContent>
      </ScrollBody>
      {draft && (
        <ConfirmSheet
          title={t('payouts.confirm.title')}
          confirmLabel={t('payouts.confirm.action')}
          isBusy={request.isPending}
          onConfirm={() =>
            request.mutate(
              { cardId: draft.card.id, amountUzs: draft.amountUzs },
              { onSuccess: openDecidedPayout },
            )
          }
          onClose={() => setDraft(null)}
        >
          <RowGroup>
            <CardRow card={draft.card} />
            <ValueRow isTotal label={t('payouts.amount')} value={formatUzs(draft.amountUzs)} />
          </RowGroup>
          <ErrorNotice error={request.error} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export function RequestPayoutScreen(): ReactNode {
  const store = useUnconfirmedRequestStore<PayoutInput>('payout');
  return store && <PayoutForm store={store} />;
}
