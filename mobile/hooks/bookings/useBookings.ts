import { bookingEndpoints, type BookingPeriod, type BookingSlotQuery } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';
import { useLiveQueryOptions, useRequestNotificationPermission } from '../notifications/useNotifications';

export function useBookableHospitals(cityId: number) {
  return useEndpointPages(bookingEndpoints.listBookableHospitals, { query: { cityId } });
}

export function useBookingOptions(merchantId: string) {
  return useEndpointQuery(bookingEndpoints.getBookingOptions, { params: { merchantId } });
}

export function useBookingSlots(merchantId: string, query: BookingSlotQuery) {
  return useEndpointQuery(bookingEndpoints.listBookingSlots, { params: { merchantId }, query }, { staleTime: 0 });
}

export function useCreateBooking() {
  const requestPermission = useRequestNotificationPermission();
  return useEndpointMutation(bookingEndpoints.createBooking, { onSuccess: () => requestPermission.mutate() });
}

export function useOwnBookings(period: BookingPeriod) {
  return useEndpointPages(bookingEndpoints.listOwnBookings, { query: { period } });
}

export function useOwnBooking(bookingId: string) {
  return useEndpointQuery(bookingEndpoints.getOwnBooking, { params: { bookingId } }, useLiveQueryOptions());
}

export function useCancelOwnBooking() {
  return useEndpointMutation(bookingEndpoints.cancelOwnBooking);
}

export function usePendingBookings(merchantId: string) {
  return useEndpointPages(
    bookingEndpoints.listPendingBookings,
    { params: { merchantId }, query: {} },
    useLiveQueryOptions(),
  );
}

export function useBookingsOnDate(merchantId: string, date: string) {
  return useEndpointPages(
    bookingEndpoints.listBookingsOnDate,
    { params: { merchantId }, query: { date } },
    useLiveQueryOptions(),
  );
}

export function useDecideBooking() {
  return useEndpointMutation(bookingEndpoints.decideBooking);
}

export function useBookingSetup(merchantId: string) {
  return useEndpointQuery(bookingEndpoints.getBookingSetup, { params: { merchantId } });
}

export function useEditedBookingSetup(merchantId: string) {
  return useEditorQuery(bookingEndpoints.getBookingSetup, { params: { merchantId } });
}

export function useUpdateBookingSettings() {
  return useEndpointMutation(bookingEndpoints.updateBookingSettings);
}

export function useCreateBookingResource() {
  return useEndpointMutation(bookingEndpoints.createBookingResource);
}

export function useUpdateBookingResource() {
  return useEndpointMutation(bookingEndpoints.updateBookingResource);
}
