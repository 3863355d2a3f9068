import { MAX_SEATS_PER_ORDER, type SeatMap } from '@tandian/contracts';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getChosenSeats, setChosenSeats, useChosenSeats } from '@/stores/seatStore';
import { showToast } from '@/stores/toastStore';

/** `lostSeats` were chosen here and then taken by someone else. The next change of selection clears them. */
export function useSeatSelection({ id: showtimeId, takenSeats }: SeatMap) {
  const { t } = useTranslation();
  const chosenSeats = useChosenSeats(showtimeId);

  // A stable callback lets a press render one seat instead of the whole hall.
  const toggleSeat = useCallback(
    (seat: string) => {
      const seats = getChosenSeats(showtimeId).filter((chosenSeat) => !takenSeats.includes(chosenSeat));
      if (seats.includes(seat)) {
        setChosenSeats(
          showtimeId,
          seats.filter((chosenSeat) => chosenSeat !== seat),
        );
      } else if (seats.length < MAX_SEATS_PER_ORDER) {
        setChosenSeats(showtimeId, [...seats, seat]);
      } else {
        showToast(t('films.seatLimit', { limit: MAX_SEATS_PER_ORDER }));
      }
    },
    [showtimeId, takenSeats, t],
  );

  return {
    selectedSeats: chosenSeats.filter((seat) => !takenSeats.includes(seat)),
    lostSeats: chosenSeats.filter((seat) => takenSeats.includes(seat)),
    toggleSeat,
  };
}
