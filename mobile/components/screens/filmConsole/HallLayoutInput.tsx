import {
  countSeats,
  GAP_CELL,
  type HallLayout,
  listSeatRows,
  MAX_HALL_COLUMN_COUNT,
  MAX_HALL_ROW_COUNT,
  SEAT_CELL,
} from '@tandian/contracts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { HALL_CELL_CLASSES, HallGrid } from '@/components/film/HallGrid';
import { SeatShape } from '@/components/film/SeatShape';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/joinDetails';

function replaceCell(row: string, columnIndex: number, isSeat: boolean): string {
  return row.slice(0, columnIndex) + (isSeat ? SEAT_CELL : GAP_CELL) + row.slice(columnIndex + 1);
}

interface LayoutCellProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

function LayoutCell({ label, isChecked, onPress, children }: LayoutCellProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={`${HALL_CELL_CLASSES} active:opacity-60`}
    >
      {children}
    </Pressable>
  );
}

export function HallLayoutInput({
  value: layout,
  onChange,
}: {
  value: HallLayout;
  onChange: (layout: HallLayout) => void;
}) {
  const { t } = useTranslation();
  const rows = listSeatRows(layout);
  const lastRow = layout.at(-1) ?? '';
  const hasSeatInColumn = (columnIndex: number) => layout.some((row) => row[columnIndex] === SEAT_CELL);

  function setRowCount(rowCount: number) {
    onChange(Array.from({ length: rowCount }, (_value, index) => layout[index] ?? lastRow));
  }

  function setColumnCount(columnCount: number) {
    onChange(layout.map((row) => row.slice(0, columnCount).padEnd(columnCount, SEAT_CELL)));
  }

  function toggleColumn(columnIndex: number) {
    onChange(layout.map((row) => replaceCell(row, columnIndex, !hasSeatInColumn(columnIndex))));
  }

  function toggleCell(rowIndex: number, columnIndex: number) {
    onChange(
      layout.map((row, index) =>
        index === rowIndex ? replaceCell(row, columnIndex, row[columnIndex] === GAP_CELL) : row,
      ),
    );
  }

  return (
    <>
      <RowGroup>
        <Row
          title={t('filmConsole.rows')}
          trailing={
            <Stepper
              label={t('filmConsole.rows')}
              value={layout.length}
              min={1}
              max={MAX_HALL_ROW_COUNT}
              onChange={setRowCount}
            />
          }
        />
        <Row
          title={t('filmConsole.columns')}
          trailing={
            <Stepper
              label={t('filmConsole.columns')}
              value={lastRow.length}
              min={1}
              max={MAX_HALL_COLUMN_COUNT}
              onChange={setColumnCount}
            />
          }
        />
      </RowGroup>
      <Text variant="caption">
        {joinDetails(t('filmConsole.seatCount', { count: countSeats(layout) }), t('filmConsole.layoutHint'))}
      </Text>
      <HallGrid rows={rows}>
        <View className="flex-row">
          {[...lastRow].map((_cell, columnIndex) => (
            <LayoutCell
              key={columnIndex}
              label={t('filmConsole.column', { column: columnIndex + 1 })}
              isChecked={hasSeatInColumn(columnIndex)}
              onPress={() => toggleColumn(columnIndex)}
            >
              <Icon icon={ArrowDown} size={16} tone="foreground-muted" />
            </LayoutCell>
          ))}
        </View>
        {rows.map(({ cells }, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {cells.map((seat, columnIndex) => (
              <LayoutCell
                key={columnIndex}
                label={t('filmConsole.cell', { row: rowIndex + 1, column: columnIndex + 1 })}
                isChecked={seat !== null}
                onPress={() => toggleCell(rowIndex, columnIndex)}
              >
                {seat ? (
                  <SeatShape state="available" seatNumber={seat.slice(1)} />
                ) : (
                  <View className="h-1.5 w-1.5 rounded-full bg-foreground-muted" />
                )}
              </LayoutCell>
            ))}
          </View>
        ))}
      </HallGrid>
    </>
  );
}
