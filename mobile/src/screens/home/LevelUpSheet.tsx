import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStatusRules } from '../../api/catalogue';
import type { StatusLevel } from '../../api/generated/types.gen';
import { Medal } from '../../components/artwork/Medal';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDependencies } from '../../services/dependencies';
import { useAccount, useCurrentUser } from '../../store/accountContext';

const LEVEL_RANKS: Record<StatusLevel, number> = { bronze: 0, silver: 1, gold: 2 };

/** Celebrates a new status level once. */
export function LevelUpSheet(): ReactNode {
  const { t } = useTranslation();
  const { haptics, crashReporter } = useDependencies();
  const { seenLevelStore } = useAccount();
  const { statusLevel } = useCurrentUser();
  const seenLevel = useStore(seenLevelStore).statusLevel;
  const rule = useStatusRules().data?.find(({ level }) => level === statusLevel);
  const isVisible = useIsFocused() && LEVEL_RANKS[statusLevel] > LEVEL_RANKS[seenLevel];

  useEffect(() => {
    if (isVisible) haptics.signalSuccess();
  }, [isVisible, haptics]);

  useEffect(() => {
    seenLevelStore.saveState((state) => state).catch(crashReporter.reportError);
  }, [seenLevel, seenLevelStore, crashReporter]);

  function closeSheet(): void {
    seenLevelStore.setState({ statusLevel });
  }

  if (!isVisible || !rule) return null;
  return (
    <Sheet title={t('home.levelUp.sheetTitle')} onClose={closeSheet}>
      <HeroCard style={styles.card}>
        <Medal level={statusLevel} />
        <Text variant="title" color="onPrimary" align="center">
          {t('home.levelUp.title', { level: t(`statusLevel.${statusLevel}`) })}
        </Text>
        <Text color="onPrimaryMuted" align="center">
          {t('home.levelUp.text', { statusPct: rule.bonusMultiplierPct })}
        </Text>
      </HeroCard>
      <Button label={t('home.levelUp.confirm')} onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
