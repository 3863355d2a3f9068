import { z } from 'zod';
import { createCodeSchema, createListSchema, emptySchema, idSchema, instantSchema, MAX_AMOUNT } from './common';
import type { Endpoint } from './endpoint';

const ENGINE_SUFFIX_LENGTH = 6;
const PROVINCE = '[京津冀晋蒙辽吉黑沪苏浙皖闽赣鲁豫鄂湘粤桂琼渝川贵云藏陕甘青宁新]';
const SERIAL_CHARACTER = '[A-HJ-NP-Z0-9]';
/** Ordinary and new-energy plates. The province is optional. */
const PLATE_PATTERN = new RegExp(
  `^${PROVINCE}?[A-Z](?:${SERIAL_CHARACTER}{5,6}|${SERIAL_CHARACTER}{4}[挂学警港澳])$`,
  'u',
);

function normalizePlate(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.\u00b7\u2022\u2027\u30fb-]/g, '');
}

/** Inserts the middle dot after the issuing office's letter. */
export function formatPlate(plate: string): string {
  return plate.replace(/[A-Z]/, '$&·');
}

export const vehicleInputSchema = z.object({
  plate: z
    .string()
    .max(40)
    .transform(normalizePlate)
    .refine((plate) => PLATE_PATTERN.test(plate), {
      message: 'must be a mainland China plate, such as 沪A12345',
      params: { rule: 'plate' },
    }),
  engineSuffix: createCodeSchema(ENGINE_SUFFIX_LENGTH).refine(
    (suffix) => /^[A-Z0-9]*$/.test(suffix),
    'must contain only letters and digits',
  ),
});
export type VehicleInput = z.output<typeof vehicleInputSchema>;

export const violationsSchema = z.array(
  z.object({
    plate: z.string(),
    time: instantSchema,
    place: z.string(),
    reason: z.string(),
    /** In yuan, unlike every other amount in the API. */
    fine: z.number().min(0).max(MAX_AMOUNT),
    points: z.int().min(0),
    handled: z.boolean(),
  }),
);
export type Violation = z.infer<typeof violationsSchema>[number];

const vehicleSchema = z.object({
  id: idSchema,
  plate: z.string(),
  engineSuffix: z.string(),
  /** The result and time of the last successful lookup. Both are null before the first. */
  violations: violationsSchema.nullable(),
  checkedAt: instantSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleEndpoints = {
  listVehicles: { method: 'get', path: '/me/vehicles', access: 'user', response: createListSchema(vehicleSchema) },
  saveVehicle: {
    method: 'post',
    path: '/me/vehicles',
    access: 'user',
    body: vehicleInputSchema,
    response: vehicleSchema,
  },
  deleteVehicle: { method: 'delete', path: '/me/vehicles/:vehicleId', access: 'user', response: emptySchema },
  lookUpViolations: {
    method: 'get',
    path: '/violations',
    access: 'user',
    query: vehicleInputSchema,
    response: violationsSchema,
  },
} as const satisfies Record<string, Endpoint>;
