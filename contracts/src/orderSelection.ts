import { z } from 'zod';
import { dealSelectionSchema } from './deals';
import { filmSelectionSchema } from './films';
import { hotelSelectionSchema } from './hotels';
import { scanPaySelectionSchema } from './scanPaySelection';
import { takeoutSelectionSchema } from './takeoutSelection';

/** What the buyer chose. Each order type contributes one member. */
export const orderSelectionSchema = z.discriminatedUnion('type', [
  dealSelectionSchema,
  scanPaySelectionSchema,
  takeoutSelectionSchema,
  filmSelectionSchema,
  hotelSelectionSchema,
]);
export type OrderSelection = z.output<typeof orderSelectionSchema>;

export type OrderType = OrderSelection['type'];
export const orderTypeSchema = z.literal(orderSelectionSchema.options.map((option) => option.shape.type.value));
