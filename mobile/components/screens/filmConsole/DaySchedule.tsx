import { addDays, formatTime, hasPassed, type Showtime, SHOWTIME_HORIZON_DAYS } from '@tandian/contracts';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { DateSelector } from '@/components/ui/DateSelector';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useCancelShowtime, useCopyShowtimes, useManagedShowtimes } from '@/hooks/films/useCinemaSetup';
import { getServerTime } from '@/http/serverClock';
import { showToast } from '@/stores/toastStore';
import { joinDetails } from '@/utils/joinDetails';

interface DayScheduleProps {
  date: string;
  today: string;
  onCopied: (targetDate: string) => void;
}

function ManagedShowtimeCard({ showtime }: { showtime: Showtime }) {
  const { t } = useTranslation();
  const { formatLocalTime, formatPrice } = useFormatters();
  const { id: merchantId, timeZone, currency } = useConsoleMerchant();
  const cancelShowtime = useCancelShowtime();
  const { id: showtimeId, startsAt, endsAt, takenCount, seatCount, isCancelled } = showtime;
  return (
    <Card className="flex-row items-center py-3">
      <View className="flex-1">
        <Text variant="item">{`${formatTime(startsAt, timeZone)} – ${formatLocalTime(endsAt, timeZone)}`}</Text>
        <Text>{showtime.filmTitle}</Text>
        <Text variant="caption">
          {joinDetails(
            showtime.hallName,
            formatPrice(showtime.price, currency),
            t('filmConsole.takenCount', { takenCount, seatCount }),
          )}
        </Text>
      </View>
      {isCancelled && <Badge label={t('filmConsole.cancelled')} />}
      {!isCancelled && !hasPassed(endsAt, getServerTime()) && (
        <ConfirmButton
          size="small"
          variant="secondary"
          label={t('filmConsole.cancel')}
          isLoading={cancelShowtime.isPending}
          needsNetwork
          confirmation={{
            title: t('filmConsole.cancelTitle'),
            message: t('filmConsole.cancelMessage'),
            confirmLabel: t('filmConsole.cancelConfirm'),
          }}
          onPress={() => cancelShowtime.mutate({ params: { merchantId, showtimeId } })}
        />
      )}
    </Card>
  );
}

function CopyDayButton({ date, today, onCopied }: DayScheduleProps) {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const copyShowtimes = useCopyShowtimes();
  const [isOpen, setIsOpen] = useState(false);
  const [targetDate, setTargetDate] = useState(date < today ? today : addDays(date, 1));

  function copyDay() {
    copyShowtimes.mutate(
      { params: { merchantId }, body: { sourceDate: date, targetDate } },
      {
        onSuccess(counts) {
          showToast(t(counts.skippedCount > 0 ? 'filmConsole.copiedSome' : 'filmConsole.copiedAll', counts));
          setIsOpen(false);
          onCopied(targetDate);
        },
      },
    );
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon={Copy}
        label={t('filmConsole.copyDay')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('filmConsole.copyTitle')} onClose={() => setIsOpen(false)}>
          <DateSelector
            today={today}
            value={targetDate}
            onChange={setTargetDate}
            minimumDate={today}
            maximumDate={addDays(today, SHOWTIME_HORIZON_DAYS)}
          />
          <Button
            label={t('filmConsole.copyConfirm')}
            isLoading={copyShowtimes.isPending}
            isDisabled={targetDate === date}
            needsNetwork
            onPress={copyDay}
          />
        </Sheet>
      )}
    </>
  );
}

export function DaySchedule(props: DayScheduleProps) {
  const { t } = useTranslation();
  const query = useManagedShowtimes(useConsoleMerchant().id, props.date);
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={Clapperboard}
            title={t('filmConsole.emptyDay')}
            message={t('filmConsole.emptyDayMessage')}
          />
        ) : (
          <>
            <CopyDayButton {...props} />
            {items.map((showtime) => (
              <ManagedShowtimeCard key={showtime.id} showtime={showtime} />
            ))}
          </>
        )
      }
    </QueryView>
  );
}
