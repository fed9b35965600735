import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from '../../components/KeyboardAwareScrollView';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, MIN_TOUCH_SIZE, spacing } from '../../constants/layout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AuthHero } from './AuthHero';

interface AuthLayoutProps {
  title: string;
  /** The link from sign-up to sign-in, or back. */
  alternative: { question: string; label: string; onPress(): void };
  children: ReactNode;
}

export function AuthLayout({ title, alternative, children }: AuthLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <LightStatusBar />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {!isKeyboardVisible && <AuthHero />}
        <View style={styles.form}>
          <Text role="heading" variant="title" color="primary">
            {title}
          </Text>
          {children}
          <Touchable
            aria-label={alternative.label}
            onPress={alternative.onPress}
            style={[layout.centered, styles.alternative]}
          >
            <Text align="center">
              {`${alternative.question} `}
              <Text variant="bodyStrong" color="accentText">
                {alternative.label}
              </Text>
            </Text>
          </Touchable>
        </View>
      </KeyboardAwareScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: colors.primaryLight },
  form: { gap: 14, padding: spacing.xl },
  alternative: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.sm },
});
