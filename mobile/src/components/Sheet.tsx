import { colors } from '@mohir-usta/common/colors';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout, radii, spacing } from '../constants/layout';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet. It is open while it is mounted and its screen is in front: a native modal would
 * otherwise cover the screen that a tapped notification opens.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isScreenFocused}
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View accessibilityViewIsModal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={[layout.spreadRow, styles.header]}>
            <Text role="heading" variant="heading" color="primary" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('general.close')} onPress={onClose} />
          </View>
          <KeyboardAwareScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
  header: { paddingVertical: spacing.sm, paddingLeft: GUTTER, paddingRight: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
