import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type ScrollViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

/** The height of the hint or error under an input, which must be visible with it. */
const FIELD_MESSAGE_HEIGHT = 48;

/** Scrolls to the focused input when the keyboard reduces the viewport, which iOS does not do. */
export function KeyboardAwareScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current || viewportHeight === 0) return;
    // The callback does not run for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = Math.min(y, y + height + FIELD_MESSAGE_HEIGHT - viewportHeight);
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset });
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
