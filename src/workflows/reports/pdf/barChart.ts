import type { ScaleLinear } from 'd3-scale';
import { scaleLinear } from 'd3-scale';
import { sumBy } from 'es-toolkit/math/sumBy';

import { lightColors as colors } from '@/theme/colors';

import type { Markup } from './markup';
import { markup } from './markup';
import { PAGE_WIDTH } from './stylesheet';

const PLOT_WIDTH = PAGE_WIDTH - 38;
const PLOT_TOP = 6;
const X_AXIS_HEIGHT = 20;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_SHARE = 0.7;
const TICK_COUNT = 4;
const HATCH_SPACING = 6;
/** A label that is centred closer to the left edge would be clipped. */
const MIN_CENTRED_LABEL_X = 22;

export const FORECAST_STROKE = markup`fill="none" stroke="${colors.primary}" stroke-width="1.4" stroke-dasharray="4 3"`;

export interface Segment {
  value: number;
  color: string;
}

interface Bar {
  /** Stacked away from zero, in order. Negative values go below the axis. */
  segments: Segment[];
  isMissing: boolean;
  label: string | null;
}

interface BarChart {
  title: string;
  height: number;
  bars: Bar[];
  /** One value per bar. */
  forecast?: number[];
  formatTick: (value: number) => string;
}

type Scale = ScaleLinear<number, number>;

function stackSegments(segments: Segment[]) {
  return segments.map(({ value, color }, index) => {
    const start = sumBy(segments.slice(0, index), previous =>
      Math.sign(previous.value) === Math.sign(value) ? previous.value : 0,
    );
    return { start, end: start + value, color };
  });
}

/** Draws lines, because PDF output rasterizes an SVG `<pattern>`. */
export function renderHatching(width: number, height: number): Markup {
  const commands: string[] = [];
  for (
    let offset = HATCH_SPACING / 2;
    offset < width + height;
    offset += HATCH_SPACING
  ) {
    const startY = Math.min(offset, height);
    const endX = Math.min(offset, width);
    commands.push(`M${offset - startY} ${startY}L${endX} ${offset - endX}`);
  }
  return markup`<path d="${commands}" stroke="${colors.outline}" stroke-width="0.7"/>`;
}

function renderBar(bar: Bar, width: number, scaleY: Scale): Markup {
  const rectangles = stackSegments(bar.segments).map(
    ({ start, end, color }) => {
      const top = scaleY(Math.max(start, end));
      const height = scaleY(Math.min(start, end)) - top;
      return markup`<rect y="${top}" width="${width}" height="${height}" rx="1.2" fill="${color}"/>`;
    },
  );
  return markup`${bar.isMissing && renderHatching(width, scaleY(0))}${rectangles}`;
}

function renderXLabel(label: string, x: number, y: number): Markup {
  return x < MIN_CENTRED_LABEL_X
    ? markup`<text y="${y}">${label}</text>`
    : markup`<text x="${x}" y="${y}" text-anchor="middle">${label}</text>`;
}

/** Extends to both edges, so that a single value is visible too. */
function renderForecastLine(values: number[], scaleY: Scale): Markup {
  const step = PLOT_WIDTH / values.length;
  const commands = values.map((value, index) =>
    index === 0
      ? `M0 ${scaleY(value)}H${step / 2}`
      : `L${(index + 0.5) * step} ${scaleY(value)}`,
  );
  return markup`<path d="${commands}H${PLOT_WIDTH}" ${FORECAST_STROKE}/>`;
}

export function renderBarChart({
  title,
  height,
  bars,
  forecast,
  formatTick,
}: BarChart): Markup {
  const values = [
    ...bars.flatMap(bar => stackSegments(bar.segments).map(({ end }) => end)),
    ...(forecast ?? []),
  ];
  const plotHeight = height - PLOT_TOP - X_AXIS_HEIGHT;
  const scaleY = scaleLinear()
    .domain([Math.min(0, ...values), Math.max(0, ...values) || 1])
    .nice(TICK_COUNT)
    .range([plotHeight, 0]);
  const step = PLOT_WIDTH / bars.length;
  const barWidth = Math.min(step * BAR_WIDTH_SHARE, MAX_BAR_WIDTH);

  const gridLines = scaleY.ticks(TICK_COUNT).map(
    tick => markup`
      <path d="M0 ${scaleY(tick)}H${PLOT_WIDTH}" stroke="${tick === 0 ? colors.outline : colors.outlineVariant}" stroke-width="0.7"/>
      <text x="${PAGE_WIDTH}" y="${scaleY(tick) + 3.5}" text-anchor="end">${formatTick(Math.abs(tick))}</text>`,
  );
  const columns = bars.map((bar, index) => {
    const centreX = (index + 0.5) * step;
    return markup`
      <g transform="translate(${centreX - barWidth / 2})">${renderBar(bar, barWidth, scaleY)}</g>
      ${bar.label && renderXLabel(bar.label, centreX, plotHeight + 16)}`;
  });

  return markup`
    <svg role="img" aria-label="${title}" width="${PAGE_WIDTH}" height="${height}" viewBox="0 ${-PLOT_TOP} ${PAGE_WIDTH} ${height}">
      ${gridLines}${columns}${forecast && renderForecastLine(forecast, scaleY)}
    </svg>`;
}
