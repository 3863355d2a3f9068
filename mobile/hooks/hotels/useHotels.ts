import { hotelEndpoints, type NightRange } from '@tandian/contracts';
import { useEditorQuery, useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useRoomOffers(merchantId: string, range: NightRange) {
  return useEndpointQuery(hotelEndpoints.getRoomOffers, { params: { merchantId }, query: range }, { staleTime: 0 });
}

export function useRoomTypes(merchantId: string) {
  return useEndpointQuery(hotelEndpoints.listRoomTypes, { params: { merchantId } });
}

export function useEditedRoomTypes(merchantId: string) {
  return useEditorQuery(hotelEndpoints.listRoomTypes, { params: { merchantId } });
}

export function useRoomNights(merchantId: string, roomTypeId: string, range: NightRange) {
  return useEndpointQuery(
    hotelEndpoints.listRoomNights,
    { params: { merchantId, roomTypeId }, query: range },
    { staleTime: 0 },
  );
}

export function useRoomTypeMutations() {
  return {
    createRoomType: useEndpointMutation(hotelEndpoints.createRoomType),
    updateRoomType: useEndpointMutation(hotelEndpoints.updateRoomType),
  };
}

export function useOverrideRoomNights() {
  return useEndpointMutation(hotelEndpoints.overrideRoomNights);
}

export function useArrivals(merchantId: string, date: string) {
  return useEndpointPages(
    hotelEndpoints.listArrivals,
    { params: { merchantId }, query: { date } },
    { staleTime: 0, refetchInterval: 60_000 },
  );
}
