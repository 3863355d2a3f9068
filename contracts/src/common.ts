import { z } from 'zod';
import { countCodePoints, normalizeCode, normalizePhone } from './rules/text';

export const MAX_AMOUNT = 100_000_000;
export const MAX_PAGE_SIZE = 50;
const MAX_INT4 = 2_147_483_647;

/** The year is taken in UTC, as it is stored and returned. */
function hasSupportedYear(value: string): boolean {
  const year = new Date(value).getUTCFullYear();
  return year >= 1970 && year < 3000;
}

/** PostgreSQL raises an underflow error when it projects a value such as 5e-324. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < 1e-9 ? 0 : degrees;
}

export const idSchema = z.uuid().toLowerCase();
export const cityIdSchema = z.coerce.number<number>().int().min(1).max(MAX_INT4);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, 'year must be between 1970 and 2999');
export const dateSchema = z.iso.date().refine(hasSupportedYear, 'year must be between 1970 and 2999');
/** Local wall-clock time, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });
/** An integer count of minor units. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT);
export const latitudeSchema = z.coerce.number<number>().min(-85).max(85).overwrite(flushToZero);
export const longitudeSchema = z.coerce.number<number>().min(-180).max(180).overwrite(flushToZero);
export const optionalPositionSchema = z
  .object({ lat: latitudeSchema.optional(), lng: longitudeSchema.optional() })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng must be given together');
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);
export const emptySchema = z.object({});

/** Trimmed text whose length is counted in Unicode code points. */
export function createTextSchema(min: number, max: number) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < min || length > max) {
        context.addIssue({
          code: 'custom',
          message: `length must be between ${min} and ${max} code points, received ${length}`,
          params: { rule: length < min ? 'tooShort' : 'tooLong', min, max },
        });
      }
    })
    .meta({ minLength: min, maxLength: max });
}

/** A code as people type it: case, width, spaces and hyphens are ignored. */
export function createCodeSchema(length: number) {
  return z
    .string()
    .max(100)
    .transform(normalizeCode)
    .refine((code) => code.length === length, {
      message: `must have ${length} characters`,
      params: { rule: 'codeLength', length },
    });
}

/** Accepts a number as people type it and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phone = normalizePhone(text);
    if (phone === null) {
      context.addIssue({ code: 'custom', message: 'must be a valid phone number', params: { rule: 'phone' } });
      return z.NEVER;
    }
    return phone;
  });

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** For a collection that is bounded, and so needs no cursor. */
export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}
