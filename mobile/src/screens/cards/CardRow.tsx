import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedCard } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { formatCardTitle } from './cardNumber';
import { CardTile } from './CardTile';

export function CardRow({ card }: { card: SavedCard }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatCardTitle(card, t)}
      subtitle={card.holderName}
      leading={<CardTile brand={card.brand} />}
    />
  );
}
