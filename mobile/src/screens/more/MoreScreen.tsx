import Constants from 'expo-constants';
import { Fragment, type ReactNode } from 'react';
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
import { AccountActionsMenu } from '../account/AccountActionsMenu';
import { MENU_GROUPS } from './menuGroups';
import { ProfileCard } from './ProfileCard';
import { PushSwitchRow } from './PushSwitchRow';
import { SupportRow } from './SupportRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
        <AccountActionsMenu />
        {version !== undefined && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('more.version', { version })}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
