import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Promo } from '../../api/generated/types.gen';
import { Chip } from '../../components/Chip';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { layout } from '../../constants/layout';

const DAY_MS = 24 * 60 * 60 * 1000;

export function PromoHero({ promo }: { promo: Promo }): ReactNode {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  // endsAt is the end of a Tashkent day, so rounding up counts today too.
  const remainingDayCount = Math.ceil((Date.parse(promo.endsAt) - openedAt) / DAY_MS);
  return (
    <HeroCard>
      <Chip
        icon="schedule"
        label={
          remainingDayCount > 1
            ? t('program.promo.remainingDays', { count: remainingDayCount })
            : t('program.promo.lastDay')
        }
        tone={{ text: 'onPrimary', fill: 'onPrimaryFill' }}
      />
      <Text role="heading" variant="title" color="onPrimary">
        {promo.title}
      </Text>
      <View accessible style={layout.row}>
        <Text
          variant="amount"
          color="accentLight"
          allowFontScaling={false}
        >{`+${promo.extraPct}%`}</Text>
        <Text color="onPrimaryMuted" style={layout.fill}>
          {t('program.promo.extraBonus')}
        </Text>
      </View>
    </HeroCard>
  );
}
