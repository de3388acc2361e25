import type { LiveReading } from '@/domain/entities/energy';
import { getPowerResolutionW } from '@/translations/numberFormatters';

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

function roundPowerW(powerW: number): number {
  const resolutionW = getPowerResolutionW(powerW);
  const stepCount = Math.round(Math.abs(powerW) / resolutionW);
  return Math.sign(powerW) * stepCount * resolutionW;
}

/**
 * Changes the last displayed digit of `loadPowerW` by at most one, if the
 * displayed flows then sum to the displayed production.
 */
function balanceLoadW(loadPowerW: number, reading: LiveReading): number {
  const balanceW =
    roundPowerW(reading.powerW) +
    roundPowerW(reading.gridPowerW ?? 0) -
    roundPowerW(reading.batteryPowerW ?? 0);
  const errorW = Math.abs(balanceW - roundPowerW(loadPowerW));
  const isRoundingError = errorW <= getPowerResolutionW(loadPowerW);
  return isRoundingError ? Math.max(0, balanceW) : loadPowerW;
}

/** One flow for each node that the plant measures. */
export function listPowerFlows(reading: LiveReading): PowerFlow[] {
  const { loadPowerW, batteryPowerW, gridPowerW } = reading;
  const flows: PowerFlow[] = [];
  if (loadPowerW !== null)
    flows.push(createFlow('home', balanceLoadW(loadPowerW, reading)));
  if (batteryPowerW !== null) flows.push(createFlow('battery', batteryPowerW));
  if (gridPowerW !== null) flows.push(createFlow('grid', -gridPowerW));
  return flows;
}

export function getFlowColor({ node, direction }: PowerFlow) {
  if (node === 'home') return 'selfSupplied';
  if (node === 'battery') return 'battery';
  return direction === 'outbound' ? 'export' : 'import';
}
