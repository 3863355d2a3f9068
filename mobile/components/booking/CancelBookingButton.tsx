import { type Booking, bookingCancellationSchema } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useDecideBooking } from '@/hooks/bookings/useBookings';

/** Asks staff for a reason, which survives closing the sheet. */
export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(bookingCancellationSchema, { status: 'cancelled', reason: '' });
  const decideBooking = useDecideBooking();
  const submitForm = form.handleSubmit((body) =>
    decideBooking.mutate(
      { params: { merchantId: booking.merchantId, bookingId: booking.id }, body },
      { onSuccess: () => setIsOpen(false) },
    ),
  );
  return (
    <>
      <Button
        label={t('bookings.cancel')}
        variant="secondary"
        size="small"
        className="flex-1"
        needsNetwork
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('bookings.cancelTitle')} onClose={() => setIsOpen(false)}>
          <TextField
            control={form.control}
            name="reason"
            label={t('bookings.reason')}
            hint={t('bookingConsole.reasonHint')}
            autoFocus
          />
          <Button
            label={t('bookings.confirmCancel')}
            variant="danger"
            needsNetwork
            isLoading={decideBooking.isPending}
            onPress={() => void submitForm()}
          />
        </Sheet>
      )}
    </>
  );
}
