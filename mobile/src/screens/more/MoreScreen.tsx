import Constants from 'expo-constants';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { SignOutSheet } from '../account/SignOutSheet';
import { MENU_GROUPS } from './menuGroups';
import { ProfileCard } from './ProfileCard';
import { PushSwitchRow } from './PushSwitchRow';
import { SupportRow } from './SupportRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        <ProfileCard />
        <RowGroup>
          <SupportRow />
        </RowGroup>

        {MENU_GROUPS.map(({ name, tone, links }) => (
          <Fragment key={name}>
            <SectionLabel title={t(`more.groups.${name}`)} />
            <RowGroup>
              {links.map(({ route, icon }) => (
                <MenuRow
                  key={route}
                  icon={icon}
                  tone={tone}
                  title={t(`more.links.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}

        <SectionLabel title={t('more.groups.settings')} />
        <RowGroup>
          <PushSwitchRow />
          <ListRow
            title={t('more.language.title')}
            leading={<IconTile icon="language" tone="neutral" size={36} />}
            trailing={<Text color="textSecondary">{t('more.language.name')}</Text>}
          />
        </RowGroup>

        <SectionLabel title={t('more.groups.account')} />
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
        {version !== undefined && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('more.version', { version })}
          </Text>
        )}
      </ScrollBody>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
