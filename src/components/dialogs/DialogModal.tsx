import type { ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

// The Modal itself is not animated: while one animates out, iOS cannot present
// the next dialog or a share sheet.
const ENTERING_ANIMATION = FadeIn.duration(150);

/** The second tap of a double tap that opens a dialog hits its backdrop. */
const DOUBLE_TAP_INTERVAL_MS = 300;

interface DialogModalProps {
  title: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Defaults to `onDismiss`. */
  onBackdropPress?: () => void;
  /** Positions `children` in the space above the keyboard. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A native modal, so the system moves screen-reader focus into it and back. */
export function DialogModal({
  title,
  onDismiss,
  onBackdropPress = onDismiss,
  style,
  children,
}: DialogModalProps) {
  const backdrop = useBackgroundStyle('backdrop');
  const isBackdropEnabled = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      isBackdropEnabled.current = true;
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <Animated.View
        entering={ENTERING_ANIMATION}
        // A flattened view is not a native ancestor, so the gesture would miss it.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.fill, backdrop]}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          <Pressable
            testID="backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={() => {
              if (isBackdropEnabled.current) onBackdropPress();
            }}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
