import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAppNavigation } from '../../navigation/routes';
import { SignOutSheet } from '../account/SignOutSheet';
import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        <ProfileCard />
        <RowGroup>
          <MenuRow
            icon="fact-check"
            title={t('installations.title')}
            onPress={() => navigation.navigate('Installations')}
          />
          <MenuRow
            icon="logout"
            tone="danger"
            title={t('account.signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
        </RowGroup>
      </ScrollBody>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
