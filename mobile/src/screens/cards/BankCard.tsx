import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import type { SavedCard } from '../../api/generated/types.gen';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { layout } from '../../constants/layout';
import { formatCardTitle } from './cardNumber';

interface BankCardProps {
  card: SavedCard;
  onRemove(): void;
}

export function BankCard({ card, onRemove }: BankCardProps): ReactNode {
  const { t } = useTranslation();
  const title = formatCardTitle(card, t);
  return (
    <HeroCard>
      <View style={layout.row}>
        <View>
          <Svg width={40} height={30}>
            <Rect width={40} height={30} rx={6} fill={colors.gold} />
            <Path
              d="M0 10h14M0 20h14M26 10h14M26 20h14M14 0v30M26 0v30"
              stroke={colors.pending}
              opacity={0.45}
            />
          </Svg>
        </View>
        <Text variant="heading" color="onPrimary" style={layout.fill}>
          {t(`cardBrand.${card.brand}`)}
        </Text>
        <IconButton
          variant="onPrimary"
          icon="delete-outline"
          label={t('payouts.cards.remove.label', { card: title })}
          onPress={onRemove}
        />
      </View>
      <Text
        aria-label={title}
        variant="title"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {`•••• •••• ${card.maskedPan}`}
      </Text>
      <Text variant="sectionLabel" color="onPrimaryMuted">
        {card.holderName}
      </Text>
    </HeroCard>
  );
}
