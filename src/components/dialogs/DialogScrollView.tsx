import type { PropsWithChildren } from 'react';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

/** Ends in a divider when `children` overflow, which shows that they scroll. */
export function DialogScrollView({ children }: PropsWithChildren) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Each height is rounded to whole pixels, so they can differ without overflow.
  const hasOverflow = contentHeight - viewportHeight > 1;

  return (
    <>
      <ScrollView
        testID="dialog-scroll-view"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {hasOverflow && (
        <Divider bold testID="overflow-divider" style={styles.divider} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Takes no space, so it does not change `viewportHeight`.
  divider: { marginBottom: -1 },
});
