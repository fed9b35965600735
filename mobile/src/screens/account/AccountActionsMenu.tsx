import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../navigation/routes';
import { SignOutSheet } from './SignOutSheet';

/** Sign-out and account deletion, which every account state offers. */
export function AccountActionsMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="logout"
          title={t('account.signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
        <MenuRow
          icon="delete-outline"
          tone="danger"
          title={t('account.deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
