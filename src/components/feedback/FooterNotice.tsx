import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { RADII } from '@/theme/tokens';

import type { NoticeProps } from './Notice';
import { Notice } from './Notice';

const MAX_WINDOW_HEIGHT_RATIO = 1 / 3;

/** Scrolls when it is tall, so that the footer's buttons stay on the screen. */
export function FooterNotice(props: NoticeProps) {
  const { height } = useWindowDimensions();
  const heightStyle = { maxHeight: height * MAX_WINDOW_HEIGHT_RATIO };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.viewport, heightStyle]}
    >
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ viewport: { borderRadius: RADII.card } });
