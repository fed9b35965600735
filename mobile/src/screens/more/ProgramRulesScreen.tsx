import { formatUzs } from '@mohir-usta/common/amounts';
import { MAX_INSTALLATION_PHOTO_COUNT, MIN_PAYOUT_UZS } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatusRules } from '../../api/catalogue';
import type { StatusRule } from '../../api/generated/types.gen';
import { HeroCard } from '../../components/HeroCard';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import { TextSection } from './TextSection';

const SECTIONS = [
  { name: 'submission', icon: 'qr-code-scanner' },
  { name: 'bonus', icon: 'calculate' },
  { name: 'spending', icon: 'account-balance-wallet' },
  { name: 'service', icon: 'build' },
  { name: 'violations', icon: 'gavel' },
] as const;

function LevelRow({ rule, nextRule }: { rule: StatusRule; nextRule?: StatusRule }): ReactNode {
  const { t } = useTranslation();
  const min = rule.minConfirmed;
  return (
    <View accessible style={[layout.row, styles.levelRow]}>
      <View style={styles.levelTexts}>
        <StatusBadge level={rule.level} />
        <Text color="textSecondary">
          {nextRule
            ? t('more.programRules.levels.range', { min, max: nextRule.minConfirmed - 1 })
            : t('more.programRules.levels.openRange', { min })}
        </Text>
      </View>
      <Text variant="heading" color="primary">{`+${rule.bonusMultiplierPct}%`}</Text>
    </View>
  );
}

function ProgramRules({ statusRules }: { statusRules: StatusRule[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard style={styles.hero}>
        <Text variant="heading" color="onPrimary">
          {t('more.programRules.headline')}
        </Text>
        <Text color="onPrimaryMuted">{t('more.programRules.introduction')}</Text>
      </HeroCard>
      <SectionLabel title={t('more.programRules.levels.title')} />
      <RowGroup>
        {statusRules.map((rule, index) => (
          <LevelRow key={rule.level} rule={rule} nextRule={statusRules[index + 1]} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('more.programRules.levels.hint')}
      </Text>
      {SECTIONS.map(({ name, icon }) => (
        <TextSection
          key={name}
          icon={icon}
          {...t(`more.programRules.sections.${name}`, {
            returnObjects: true,
            maxPhotoCount: MAX_INSTALLATION_PHOTO_COUNT,
            minPayout: formatUzs(MIN_PAYOUT_UZS),
          })}
        />
      ))}
    </>
  );
}

export function ProgramRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useStatusRules();
  return (
    <Screen title={t('more.programRules.title')} query={query}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
          {(statusRules) => <ProgramRules statusRules={statusRules} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  levelRow: { paddingVertical: spacing.md },
  levelTexts: { flex: 1, gap: spacing.xs },
});
