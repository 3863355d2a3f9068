import { listSeatRows, MAX_SEATS_PER_ORDER, type SeatMap } from '@tandian/contracts';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { HALL_CELL_CLASSES, HallGrid } from '@/components/film/HallGrid';
import { SeatShape, type SeatState } from '@/components/film/SeatShape';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { QueryState } from '@/components/ui/QueryView';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSeatMap } from '@/hooks/films/useFilms';
import { useSeatSelection } from '@/hooks/films/useSeatSelection';
import { joinDetails } from '@/utils/joinDetails';

const SEAT_STATES: SeatState[] = ['available', 'selected', 'taken'];

interface SeatButtonProps {
  seat: string;
  state: SeatState;
  onToggle: (seat: string) => void;
}

const SeatButton = memo(function SeatButton({ seat, state, onToggle }: SeatButtonProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={seat}
      aria-checked={state === 'selected'}
      disabled={state === 'taken'}
      onPress={() => onToggle(seat)}
      className={`${HALL_CELL_CLASSES} active:opacity-60`}
    >
      <SeatShape state={state} seatNumber={seat.slice(1)} />
    </Pressable>
  );
});

function SeatLegend() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {SEAT_STATES.map((state) => (
        <View key={state} className="flex-row items-center">
          <View className="scale-[0.6]">
            <SeatShape state={state} />
          </View>
          <Text variant="caption">{t(`films.seatStates.${state}`)}</Text>
        </View>
      ))}
    </View>
  );
}

function SeatPicker({ seatMap, query }: { seatMap: SeatMap; query: QueryState<SeatMap> }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice, getMerchantName } = useFormatters();
  const { selectedSeats, lostSeats, toggleSeat } = useSeatSelection(seatMap);
  const { id, merchant, takenSeats, price } = seatMap;
  const rows = listSeatRows(seatMap.layout);
  const hasSelection = selectedSeats.length > 0;

  function getSeatState(seat: string): SeatState {
    if (takenSeats.includes(seat)) {
      return 'taken';
    }
    return selectedSeats.includes(seat) ? 'selected' : 'available';
  }

  const footer = (
    <>
      {lostSeats.length > 0 && (
        <Notice tone="warning" message={t('errors.seats_taken', { seats: lostSeats.join(', ') })} />
      )}
      <SeatLegend />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="item">
            {hasSelection ? selectedSeats.join(', ') : t('films.seatLimit', { limit: MAX_SEATS_PER_ORDER })}
          </Text>
          <Text variant="caption">{t('films.pricePerSeat', { price: formatPrice(price, merchant.currency) })}</Text>
        </View>
        <Button
          label={joinDetails(
            t('films.continue'),
            hasSelection && formatPrice(price * selectedSeats.length, merchant.currency),
          )}
          isDisabled={!hasSelection}
          needsNetwork
          onPress={() => router.push(`/showtimes/${id}/checkout?seats=${selectedSeats.join('-')}`)}
        />
      </View>
    </>
  );
  return (
    <Screen title={seatMap.filmTitle} query={query} footer={footer}>
      <Text variant="caption" className="text-center">
        {joinDetails(formatDateTime(seatMap.startsAt, merchant.timeZone), getMerchantName(merchant), seatMap.hallName)}
      </Text>
      <HallGrid rows={rows} getSeatState={getSeatState}>
        {rows.map(({ cells }, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {cells.map((seat, columnIndex) =>
              seat ? (
                <SeatButton key={seat} seat={seat} state={getSeatState(seat)} onToggle={toggleSeat} />
              ) : (
                <View key={columnIndex} className={HALL_CELL_CLASSES} />
              ),
            )}
          </View>
        ))}
      </HallGrid>
    </Screen>
  );
}

export function SeatPickerScreen({ showtimeId }: { showtimeId: string }) {
  const query = useSeatMap(showtimeId);
  return query.data ? <SeatPicker seatMap={query.data} query={query} /> : <PendingScreen query={query} />;
}
