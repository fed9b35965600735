import { MAX_SAVED_CARD_COUNT } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SavedCard } from '../../api/generated/types.gen';
import { Field } from '../../components/form/Field';
import { MenuRow } from '../../components/MenuRow';
import { OptionRow } from '../../components/OptionRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../navigation/routes';
import { formatCardTitle } from '../cards/cardNumber';
import { CardTile } from '../cards/CardTile';
import { useAddCardSheet } from '../cards/useAddCardSheet';
import type { PayoutValues } from './payoutValues';

interface CardFieldProps {
  control: Control<PayoutValues>;
  cards: SavedCard[];
  selectedCard: SavedCard | undefined;
}

export function CardField({ control, cards, selectedCard }: CardFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field, formState } = useController({ control, name: 'cardId' });
  const { addCardSheet, openAddCardSheet } = useAddCardSheet((card) => field.onChange(card.id));
  return (
    <Field
      label={t('payouts.card')}
      errorText={formState.isSubmitted && !selectedCard ? t('payouts.cardRequired') : undefined}
    >
      <RowGroup>
        {cards.map((card) => (
          <OptionRow
            key={card.id}
            title={formatCardTitle(card, t)}
            subtitle={card.holderName}
            leading={<CardTile brand={card.brand} />}
            isSelected={card === selectedCard}
            onSelect={() => field.onChange(card.id)}
          />
        ))}
        {cards.length < MAX_SAVED_CARD_COUNT ? (
          <MenuRow icon="add" title={t('payouts.cards.add')} onPress={openAddCardSheet} />
        ) : (
          <MenuRow
            icon="edit"
            title={t('payouts.cards.title')}
            onPress={() => navigation.navigate('Cards')}
          />
        )}
      </RowGroup>
      {addCardSheet}
    </Field>
  );
}
