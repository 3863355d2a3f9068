import type { SeatRow } from '@tandian/contracts';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '@/hooks/app/useTheme';
import type { SeatState } from './SeatShape';

const MAX_WIDTH = 200;
const MAX_HEIGHT = 100;

interface HallOverviewProps {
  rows: SeatRow[];
  getSeatState: (seat: string) => SeatState;
  /** The visible part of the hall, in columns. */
  viewport: { start: number; width: number };
}

/** The whole hall in miniature, with a frame around the visible columns. */
export function HallOverview({ rows, getSeatState, viewport }: HallOverviewProps) {
  const { colors } = useTheme();
  const columnCount = rows[0]?.cells.length ?? 1;
  const scale = Math.min(MAX_WIDTH / columnCount, MAX_HEIGHT / rows.length);
  const paths: Record<SeatState, string> = { available: '', selected: '', taken: '' };
  for (const [rowIndex, { cells }] of rows.entries()) {
    for (const [columnIndex, seat] of cells.entries()) {
      if (seat) {
        paths[getSeatState(seat)] += `M${columnIndex + 0.15} ${rowIndex + 0.15}h0.7v0.7h-0.7z`;
      }
    }
  }
  return (
    <View aria-hidden className="self-center rounded-xl border border-border bg-surface p-2">
      <Svg width={columnCount * scale} height={rows.length * scale} viewBox={`0 0 ${columnCount} ${rows.length}`}>
        <Path d={paths.available} fill={colors['foreground-muted']} opacity={0.5} />
        <Path d={paths.taken} fill={colors['surface-muted']} />
        <Path d={paths.selected} fill={colors.success} stroke={colors.success} strokeWidth={0.2} />
        <Rect
          x={viewport.start}
          width={viewport.width}
          height={rows.length}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={1.5 / scale}
        />
      </Svg>
    </View>
  );
}
