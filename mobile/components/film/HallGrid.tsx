import type { SeatRow } from '@tandian/contracts';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { HallOverview } from './HallOverview';
import type { SeatState } from './SeatShape';

/** Sizes a cell to `CELL_SIZE`, the smallest touch target. */
export const HALL_CELL_CLASSES = 'h-[44px] w-[44px] items-center justify-center';
const CELL_SIZE = 44;

interface HallGridProps {
  rows: SeatRow[];
  getSeatState?: (seat: string) => SeatState;
  /** Rows of cells. The last is aligned with the last of `rows`. */
  children: ReactNode;
}

/** A hall under its screen. A wide one scrolls sideways from its centre, beside fixed row letters. */
export function HallGrid({ rows, getSeatState = () => 'available', children }: HallGridProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const overflowWidth = viewportWidth > 0 ? (rows[0]?.cells.length ?? 0) * CELL_SIZE - viewportWidth : 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, overflowWidth / 2), animated: false });
  }, [overflowWidth]);

  return (
    <View className="gap-3">
      {overflowWidth > 0 && (
        <HallOverview
          rows={rows}
          getSeatState={getSeatState}
          viewport={{ start: scrollOffset / CELL_SIZE, width: viewportWidth / CELL_SIZE }}
        />
      )}
      <View className="-ml-2 -mr-4 flex-row items-end gap-1">
        <View aria-hidden className="w-6 rounded-full bg-surface-muted">
          {rows.map(({ letter }, index) => (
            <View key={index} className="items-center justify-center" style={{ height: CELL_SIZE }}>
              <Text variant="micro" tone="foreground-muted">
                {letter}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={48}
          contentContainerClassName="grow justify-center"
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.x)}
        >
          <View>
            <View className="mx-6 h-1.5 rounded-full bg-foreground-muted" />
            <Text variant="micro" tone="foreground-muted" className="pb-3 pt-1.5 text-center">
              {t('films.screen')}
            </Text>
            {children}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
