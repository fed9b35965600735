'use client';

import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { AdministratorsSection } from './AdministratorsSection';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { StatusRulesSection } from './StatusRulesSection';

export default function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <Page
      title={t('shell.pages.settings')}
      actions={
        <Button variant="outline" icon={KeyRound} onClick={() => setIsChangingPassword(true)}>
          {t('administrators.changePassword.action')}
        </Button>
      }
    >
      <StatusRulesSection />
      <AdministratorsSection />
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </Page>
  );
}
