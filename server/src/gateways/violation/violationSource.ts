import type { VehicleInput, Violation } from '@tandian/contracts';

export interface ViolationSource {
  /** Rejects unless the source gives a valid answer. The error never contains the plate or the engine suffix. */
  fetchViolations(vehicle: VehicleInput): Promise<Violation[]>;
}
