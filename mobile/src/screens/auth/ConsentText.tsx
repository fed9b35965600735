import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Text } from '../../components/Text';
import type { AuthRoutes } from '../../navigation/routes';

export function ConsentText(): ReactNode {
  const navigation = useNavigation<NavigationProp<AuthRoutes>>();

  function renderLink(route: 'ProgramRules' | 'PrivacyPolicy'): ReactElement {
    return (
      <Text
        role="link"
        variant="captionStrong"
        color="accentText"
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Text variant="caption" color="textSecondary">
      <Trans
        i18nKey="account.consent"
        components={{ rules: renderLink('ProgramRules'), policy: renderLink('PrivacyPolicy') }}
      />
    </Text>
  );
}
