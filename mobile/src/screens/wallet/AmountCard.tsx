import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroAmount } from '../../components/HeroAmount';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';

interface AmountCardProps {
  label: string;
  amountUzs: number;
  children?: ReactNode;
}

export function AmountCard({ label, amountUzs, children }: AmountCardProps): ReactNode {
  return (
    <HeroCard>
      <View>
        <Text variant="sectionLabel" color="onPrimaryMuted">
          {label}
        </Text>
        <HeroAmount amountUzs={amountUzs} />
      </View>
      {children}
    </HeroCard>
  );
}
