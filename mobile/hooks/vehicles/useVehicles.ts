import { vehicleEndpoints } from '@tandian/contracts';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useVehicles() {
  return useEndpointQuery(vehicleEndpoints.listVehicles, {});
}

export function useSaveVehicle() {
  return useEndpointMutation(vehicleEndpoints.saveVehicle);
}

export function useDeleteVehicle() {
  return useEndpointMutation(vehicleEndpoints.deleteVehicle);
}

/** A mutation, because a rate-limited request must not refetch by itself. `useVehicles` then holds the result. */
export function useViolationLookup() {
  return useEndpointMutation(vehicleEndpoints.lookUpViolations, { meta: { isErrorHandled: true } });
}
