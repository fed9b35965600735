import type { Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import type { CardBrand } from '../../api/generated/types.gen';
import { IconTile } from '../../components/IconTile';

const TONE_BY_BRAND: Record<CardBrand, Tone> = {
  uzcard: 'info',
  humo: 'accent',
  visa: 'success',
  mastercard: 'pending',
  other: 'neutral',
};

export function CardTile({ brand }: { brand: CardBrand }): ReactNode {
  return <IconTile icon="credit-card" tone={TONE_BY_BRAND[brand]} />;
}
