import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useAppNavigation } from '../../navigation/routes';
import { useCurrentUser } from '../../store/accountContext';

export function ProfileCard(): ReactNode {
  const navigation = useAppNavigation();
  const { fullName, phone, statusLevel } = useCurrentUser();
  const isCompact = useIsCompactWidth();
  return (
    <Touchable onPress={() => navigation.navigate('Profile')}>
      <HeroCard style={layout.row}>
        {!isCompact && <Avatar fullName={fullName} size={56} fill="accent" />}
        <View style={styles.texts}>
          <Text variant="heading" color="onPrimary">
            {fullName}
          </Text>
          <Text variant="caption" color="onPrimaryMuted">
            {formatPhone(phone)}
          </Text>
          <StatusBadge level={statusLevel} />
        </View>
        <Icon name="chevron-right" color="onPrimaryMuted" />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xs } });
