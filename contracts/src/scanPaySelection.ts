import { z } from 'zod';
import { idSchema, positiveAmountSchema } from './common';

export const scanPaySelectionSchema = z.object({
  type: z.literal('scan_pay'),
  merchantId: idSchema,
  bill: positiveAmountSchema,
});
