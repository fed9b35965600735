import { POLICY_SECTION_NAMES } from '@mohir-usta/common/privacyPolicy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { PolicySection } from './PolicySection';

export function PrivacyPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.privacyPolicy.title')}>
      <ScrollBody>
        <HeroCard>
          <Text color="onPrimary">{t('more.privacyPolicy.introduction')}</Text>
        </HeroCard>
        {POLICY_SECTION_NAMES.map((name) => (
          <PolicySection key={name} name={name} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
