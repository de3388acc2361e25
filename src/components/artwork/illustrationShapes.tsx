import { Circle, G, Path, Rect } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

function PanelShape() {
  const { colors } = useAppTheme();
  return (
    <>
      <Path d="M76 108v22M116 108v22" stroke={colors.outline} strokeWidth={5} />
      <Path d="M62 60h88l-18 50H44z" fill={SKY_COLORS.panel} />
      <Path
        d="M62 60h88l-18 50H44zM53 85h88M91 60l-18 50M121 60l-18 50"
        stroke={SKY_COLORS.navy}
        strokeWidth={4}
      />
    </>
  );
}

function ChartShape() {
  const { colors } = useAppTheme();
  return (
    <>
      <Rect x={48} y={96} width={20} height={28} rx={5} fill={colors.export} />
      <Rect
        x={76}
        y={74}
        width={20}
        height={50}
        rx={5}
        fill={colors.selfSupplied}
      />
      <G stroke={colors.outline} strokeWidth={2} strokeDasharray="4 5">
        <Rect x={105} y={58} width={19} height={65} rx={5} />
        <Rect x={133} y={82} width={19} height={41} rx={5} />
      </G>
    </>
  );
}

function CalendarShape() {
  const { colors } = useAppTheme();
  return (
    <>
      <Rect
        x={54}
        y={48}
        width={88}
        height={76}
        rx={12}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path d="M78 41v14M118 41v14" stroke={colors.outline} strokeWidth={5} />
      <Path d="M73 78h4M96 102h4" stroke={colors.export} strokeWidth={14} />
      <Path
        d="M96 78h4M73 102h4"
        stroke={colors.selfSupplied}
        strokeWidth={14}
      />
      <Path
        d="M119 78h4M119 102h4"
        stroke={colors.outlineVariant}
        strokeWidth={14}
      />
    </>
  );
}

function DocumentShape() {
  const { colors } = useAppTheme();
  return (
    <>
      <Rect
        x={64}
        y={38}
        width={70}
        height={86}
        rx={10}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path d="M80 58h38M80 70h24" stroke={colors.outline} strokeWidth={4} />
      <Path
        d="M84 108v-8M99 108V88M114 108V95"
        stroke={colors.production}
        strokeWidth={8}
      />
    </>
  );
}

function CloudShape() {
  const { colors } = useAppTheme();
  return (
    <Path
      d="M68 108a21 21 0 0 1-2-42 32 32 0 0 1 62-6 24 24 0 0 1 4 48z"
      fill={colors.surface}
      stroke={colors.outline}
      strokeWidth={2}
    />
  );
}

function LockShape() {
  const { colors } = useAppTheme();
  return (
    <>
      <Path
        d="M80 74V60a19 19 0 0 1 38 0v14"
        stroke={colors.outline}
        strokeWidth={7}
      />
      <Rect
        x={65}
        y={72}
        width={68}
        height={52}
        rx={12}
        fill={SKY_COLORS.panel}
      />
      <Path d="M99 92v12" stroke={SKY_COLORS.navy} strokeWidth={8} />
    </>
  );
}

function SearchShape() {
  const { colors } = useAppTheme();
  return (
    <G stroke={colors.outline}>
      <Path d="M113 100l19 19" strokeWidth={11} />
      <Circle cx={91} cy={78} r={28} fill={colors.surface} strokeWidth={7} />
    </G>
  );
}

function UpdateShape() {
  return (
    <>
      <Rect
        x={62}
        y={46}
        width={74}
        height={74}
        rx={18}
        fill={SKY_COLORS.panel}
      />
      <Path
        d="M99 63v28M87 80l12 12 12-12M83 104h32"
        stroke={SKY_COLORS.navy}
        strokeWidth={6}
      />
    </>
  );
}

function WarningShape() {
  const { colors } = useAppTheme();
  return (
    <>
      <Path
        d="M90 42a10 10 0 0 1 18 0l35 61a10 10 0 0 1-9 15H64a10 10 0 0 1-9-15z"
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path d="M99 66v20M99 101v1" stroke={colors.production} strokeWidth={8} />
    </>
  );
}

/** Drawn in the 200 x 156 view box of `Illustration`. */
export const ILLUSTRATION_SHAPES = {
  panel: PanelShape,
  chart: ChartShape,
  calendar: CalendarShape,
  document: DocumentShape,
  cloud: CloudShape,
  lock: LockShape,
  search: SearchShape,
  update: UpdateShape,
  warning: WarningShape,
};
