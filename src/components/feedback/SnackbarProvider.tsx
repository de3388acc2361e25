import type { ReactNode } from 'react';
import { createContext, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { announceMessage } from '@/components/accessibility/announceMessage';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/tokens';

const DURATION_MS = 5000;

/** Clears the tab bar. */
const MIN_BOTTOM_OFFSET = 80;

interface SnackbarControls {
  showSnackbar: (text: string) => void;
  setFooterHeight: (height: number) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<{ id: number; text: string } | null>(
    null,
  );
  const [footerHeight, setFooterHeight] = useState(0);
  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: text => {
        // A new ID remounts the snackbar, which restarts its timeout.
        setMessage(previous => ({ id: (previous?.id ?? 0) + 1, text }));
        announceMessage(text);
      },
      setFooterHeight,
    }),
    [],
  );
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const position = {
    bottom: Math.max(MIN_BOTTOM_OFFSET, footerHeight) + keyboardHeight,
  };

  return (
    <SnackbarContext value={controls}>
      {children}
      {message && (
        <Snackbar
          key={message.id}
          testID="snackbar"
          visible
          accessibilityLiveRegion="none"
          duration={DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={[styles.wrapper, position]}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

const styles = StyleSheet.create({
  wrapper: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADII.field },
});
