import { MAX_SAVED_CARD_COUNT } from '@mohir-usta/common/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCards } from '../../api/cards';
import type { SavedCard } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { BankCard } from './BankCard';
import { RemoveCardSheet } from './RemoveCardSheet';
import { useAddCardSheet } from './useAddCardSheet';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCards();
  const { addCardSheet, openAddCardSheet } = useAddCardSheet();
  const [cardToRemove, setCardToRemove] = useState<SavedCard | null>(null);

  return (
    <Screen
      title={t('payouts.cards.title')}
      query={query}
      footer={
        query.data &&
        (query.data.length < MAX_SAVED_CARD_COUNT ? (
          <Button icon="add" label={t('payouts.cards.add')} onPress={openAddCardSheet} />
        ) : (
          <Notice tone="info" text={t('errors.card_limit_reached')} />
        ))
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton hasHero rowCount={0} />}>
          {(cards) => (
            <>
              {cards.length === 0 && (
                <StateView
                  subject="credit-card"
                  title={t('payouts.cards.empty.title')}
                  text={t('payouts.cards.empty.text')}
                />
              )}
              {cards.map((card) => (
                <BankCard key={card.id} card={card} onRemove={() => setCardToRemove(card)} />
              ))}
              <Notice tone="neutral" icon="lock-outline" text={t('payouts.cards.security')} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
      {addCardSheet}
      {cardToRemove && (
        <RemoveCardSheet card={cardToRemove} onClose={() => setCardToRemove(null)} />
      )}
    </Screen>
  );
}
