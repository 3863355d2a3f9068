import { z } from 'zod';
import { dealSelectionSchema } from './deals';
import { scanPaySelectionSchema } from './scanPaySelection';

/** What the buyer chose. Each order type contributes one member. */
export const orderSelectionSchema = z.discriminatedUnion('type', [dealSelectionSchema, scanPaySelectionSchema]);
export type OrderSelection = z.output<typeof orderSelectionSchema>;

export type OrderType = OrderSelection['type'];
export const orderTypeSchema = z.literal(orderSelectionSchema.options.map((option) => option.shape.type.value));
