import { StyleSheet, View } from 'react-native';

import { BackgroundSvg } from '@/components/artwork/BackgroundSvg';
import { SPACING } from '@/theme/tokens';

import { FlowLine } from './FlowLine';
import { FlowNode } from './FlowNode';
import type { PowerFlow } from './powerFlows';

interface FlowDiagramProps {
  flows: PowerFlow[];
  batterySocPct: number | null;
  isLive: boolean;
}

export function FlowDiagram({
  flows,
  batterySocPct,
  isLive,
}: FlowDiagramProps) {
  return (
    <View style={styles.diagram}>
      <View style={styles.lines}>
        <BackgroundSvg>
          {size =>
            flows.map((flow, index) => (
              <FlowLine
                key={flow.node}
                flow={flow}
                size={size}
                nodeX={(size.width * (index + 0.5)) / flows.length}
                isLive={isLive}
              />
            ))
          }
        </BackgroundSvg>
      </View>
      <View style={styles.nodes}>
        {flows.map(flow => (
          <FlowNode key={flow.node} flow={flow} batterySocPct={batterySocPct} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The lines start between the sunrise and sunset times.
  diagram: { marginTop: -SPACING.lg, paddingHorizontal: SPACING.xxs },
  lines: { height: 54 },
  nodes: { flexDirection: 'row' },
});
