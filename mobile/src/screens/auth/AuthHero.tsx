import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/artwork/BrandMark';
import { Heater } from '../../components/artwork/Heater';
import { NavyGradient } from '../../components/NavyGradient';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';

export function AuthHero(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  return (
    <View style={styles.hero}>
      <NavyGradient isVertical />
      <View style={[styles.texts, isCompact && styles.compactTexts]}>
        <View style={[layout.row, styles.brand]}>
          <BrandMark />
          <Text variant="heading" color="onPrimary">
            {t('general.appName')}
          </Text>
        </View>
        <Text variant={isCompact ? 'title' : 'display'} color="onPrimary" allowFontScaling={false}>
          {`${t('auth.slogan.install')}\n${t('auth.slogan.scan')}\n`}
          <Text
            variant={isCompact ? 'title' : 'display'}
            color="accentLight"
            allowFontScaling={false}
          >
            {t('auth.slogan.earn')}
          </Text>
        </Text>
      </View>
      <Heater height={isCompact ? 150 : 194} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: spacing.xl },
  texts: { flex: 1, gap: spacing.xxl, paddingVertical: spacing.xxl },
  compactTexts: { gap: spacing.md, paddingVertical: spacing.lg },
  brand: { gap: spacing.sm },
});
