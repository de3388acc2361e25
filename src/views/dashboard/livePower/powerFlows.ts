import type { LiveReading } from '@/domain/entities/energy';

/** Less than this is displayed as 0.00 kW. */
const MIN_FLOW_W = 5;

export interface PowerFlow {
  node: 'home' | 'battery' | 'grid';
  /** `outbound` is from the inverter to the node. */
  direction: 'outbound' | 'inbound' | 'idle';
  /** Never negative. */
  powerW: number;
}

function createFlow(node: PowerFlow['node'], outboundW: number): PowerFlow {
  const powerW = Math.abs(outboundW);
  if (powerW < MIN_FLOW_W) return { node, direction: 'idle', powerW };
  return { node, direction: outboundW > 0 ? 'outbound' : 'inbound', powerW };
}

/** One flow for each node that the plant measures. */
export function listPowerFlows({
  loadPowerW,
  batteryPowerW,
  gridPowerW,
}: LiveReading): PowerFlow[] {
  const flows: PowerFlow[] = [];
  if (loadPowerW !== null) flows.push(createFlow('home', loadPowerW));
  if (batteryPowerW !== null) flows.push(createFlow('battery', batteryPowerW));
  if (gridPowerW !== null) flows.push(createFlow('grid', -gridPowerW));
  return flows;
}

export function getFlowColor({ node, direction }: PowerFlow) {
  if (node === 'home') return 'selfSupplied';
  if (node === 'battery') return 'battery';
  return direction === 'outbound' ? 'export' : 'import';
}
