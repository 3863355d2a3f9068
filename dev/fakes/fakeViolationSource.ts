import type { VehicleInput, Violation } from '@tandian/contracts';

const EXAMPLE_RECORD = {
  time: '2024-05-01T09:30:00Z',
  place: 'Ring Rd',
  reason: 'Speeding',
  fine: 200,
  points: 3,
  handled: false,
};

/** Returns one record for any plate. */
export function createFakeViolationSource() {
  let shouldFail = false;
  return {
    failNextLookup(): void {
      shouldFail = true;
    },
    fetchViolations({ plate }: VehicleInput): Promise<Violation[]> {
      if (shouldFail) {
        shouldFail = false;
        return Promise.reject(new Error('The fake violation source was set to fail'));
      }
      return Promise.resolve([{ plate, ...EXAMPLE_RECORD }]);
    },
  };
}
