import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export type CarCorner = 'frontLeft' | 'frontRight' | 'rearLeft' | 'rearRight';
export type PartStatus = 'normal' | 'fault' | 'unknown';
type PartStatuses = Record<CarCorner, PartStatus>;

const STATUS_FILLS = { normal: '#8B5CF6', fault: '#EF4444', unknown: undefined };
const TIRE_FILL = '#4B5368';
const GLASS_FILL = '#2A3050';
const OUTLINE_COLOR = '#7F87A3';

// The right side is the left side's shapes, mirrored.
const SIDES = [
  { front: 'frontLeft', rear: 'rearLeft', transform: undefined },
  { front: 'frontRight', rear: 'rearRight', transform: 'matrix(-1 0 0 1 240 0)' },
] as const;

interface CarTopViewProps {
  windows?: PartStatuses;
  tires?: PartStatuses;
  height?: number;
}

/** The car from above, with the given parts colored by status. */
export function CarTopView({ windows, tires, height = 136 }: CarTopViewProps): ReactElement {
  const paintId = useId();
  const glassId = useId();
  const getTireFill = (corner: CarCorner): string => STATUS_FILLS[tires?.[corner] ?? 'unknown'] ?? TIRE_FILL;
  const getWindowFill = (corner: CarCorner): string => STATUS_FILLS[windows?.[corner] ?? 'unknown'] ?? GLASS_FILL;

  return (
    <Svg aria-hidden width={height / 2} height={height} viewBox="0 0 240 480">
      <Defs>
        <LinearGradient id={paintId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor="#C9CEDD" />
          <Stop offset={0.14} stopColor="#F1F2F8" />
          <Stop offset={0.5} stopColor="#FFFFFF" />
          <Stop offset={0.86} stopColor="#F1F2F8" />
          <Stop offset={1} stopColor="#C9CEDD" />
        </LinearGradient>
        <LinearGradient id={glassId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor="#454C78" />
          <Stop offset={1} stopColor="#181C31" />
        </LinearGradient>
      </Defs>
      {SIDES.map(({ front, rear, transform }) => (
        <G key={front} transform={transform}>
          <Rect x={15} y={62} width={28} height={68} rx={9} fill={getTireFill(front)} />
          <Rect x={15} y={346} width={28} height={68} rx={9} fill={getTireFill(rear)} />
          <Path d="M34 160L13 166C8 168 8 177 14 177L34 173Z" fill="#DADEE9" stroke={OUTLINE_COLOR} strokeWidth={1.5} />
        </G>
      ))}
      <Path
        d="M120 6C160 6 192 18 203 46C210 64 211 90 210 130C208 200 208 280 211 360C212 400 208 432 198 452C188 470 156 475 120 475C84 475 52 470 42 452C32 432 28 400 29 360C32 280 32 200 30 130C29 90 30 64 37 46C48 18 80 6 120 6Z"
        fill={`url(#${paintId})`}
        stroke={OUTLINE_COLOR}
        strokeWidth={2}
      />
      <Path
        d="M120 120C150 120 178 130 190 148L175 208C158 202 140 200 120 200C100 200 82 202 65 208L50 148C62 130 90 120 120 120ZM120 206C140 206 158 208 174 214L172 278L68 278L66 214C82 208 100 206 120 206ZM68 284L172 284C172 330 175 370 177 404C164 420 144 426 120 426C96 426 76 420 63 404C65 370 68 330 68 284Z"
        fill={`url(#${glassId})`}
      />
      <Path d="M62 150C72 138 90 131 108 129L82 198L72 200Z" fill="#FFFFFF" opacity={0.1} />
      {SIDES.map(({ front, rear, transform }) => (
        <G key={front} transform={transform}>
          <Path d="M43 166L58 216L60 274L41 274C41 236 41 200 43 166Z" fill={getWindowFill(front)} />
          <Path d="M41 281L60 281C60 318 58 350 54 382C45 356 41 320 41 281Z" fill={getWindowFill(rear)} />
          <Path d="M43 58C47 38 60 26 80 20C72 36 60 48 43 58Z" fill={GLASS_FILL} />
          <Path d="M40 438C48 454 62 462 86 465L84 469C60 467 46 461 40 446Z" fill="#8B92A9" />
          <Path
            d="M54 132C56 92 68 52 90 26"
            fill="none"
            stroke={OUTLINE_COLOR}
            strokeOpacity={0.45}
            strokeWidth={1.5}
          />
        </G>
      ))}
    </Svg>
  );
}
