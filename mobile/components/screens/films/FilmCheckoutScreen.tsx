import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkout } from '@/components/checkout/Checkout';
import { RefundDeadlineNotice } from '@/components/checkout/RefundDeadlineNotice';
import { FilmSummary } from '@/components/film/FilmSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PendingScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSeatMap } from '@/hooks/films/useFilms';
import { setChosenSeats } from '@/stores/seatStore';
import { joinDetails } from '@/utils/joinDetails';

/** `seats` holds the seat labels, joined by hyphens. */
export function FilmCheckoutScreen({ showtimeId, seats = '' }: { showtimeId: string; seats?: string }) {
  const { t } = useTranslation();
  const { formatDateTime, getMerchantName } = useFormatters();
  const query = useSeatMap(showtimeId);
  if (!query.data) {
    return <PendingScreen title={t('checkout.title')} query={query} />;
  }
  const { film, merchant, startsAt, hallName, refundDeadline } = query.data;
  const seatLabels = seats.split('-');

  function changeSeats() {
    void query.refetch();
    router.dismissTo(`/showtimes/${showtimeId}`);
  }

  return (
    <Checkout
      selection={{ type: 'film', showtimeId, seats: seatLabels }}
      footnote={t('films.refundNote')}
      errorActions={{ seats_taken: { label: t('films.changeSeats'), onPress: changeSeats } }}
      onOrderCreated={() => setChosenSeats(showtimeId, [])}
    >
      <Card>
        <FilmSummary film={film}>
          <Text weight="medium">{formatDateTime(startsAt, merchant.timeZone)}</Text>
          <Text variant="caption">{joinDetails(getMerchantName(merchant), hallName)}</Text>
          <View className="flex-row flex-wrap gap-1">
            {seatLabels.map((seat) => (
              <Badge key={seat} label={seat} />
            ))}
          </View>
        </FilmSummary>
      </Card>
      <RefundDeadlineNotice deadline={refundDeadline} timeZone={merchant.timeZone} />
    </Checkout>
  );
}
