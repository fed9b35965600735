import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../constants/layout';
import { useIsInsideTabs } from '../hooks/useIsInsideTabs';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** A tab's large title, or a pushed screen's title with its back button. */
export function ScreenHeader({ title, trailing }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useIsInsideTabs();
  return (
    <View style={[styles.header, !isTab && styles.headerWithBackButton]}>
      {!isTab && (
        <IconButton icon="arrow-back" label={t('general.back')} onPress={navigation.goBack} />
      )}
      <Text
        role="heading"
        variant={isTab ? 'title' : 'heading'}
        color="primary"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
  headerWithBackButton: { paddingLeft: spacing.xs },
  title: { flex: 1, marginRight: spacing.sm },
  trailing: { maxWidth: '62%' },
});
