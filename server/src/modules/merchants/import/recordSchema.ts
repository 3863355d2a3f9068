import { categoryIdSchema, createTextSchema } from '@tandian/contracts';
import { z } from 'zod';

export const REQUIRED_COLUMNS = ['external_id', 'name', 'city_id', 'categories', 'latitude', 'longitude'];

const MAX_TAG_COUNT = 30;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

function createTextCell(maxLength: number) {
  return createTextSchema(0, maxLength).refine((text) => !/\p{Cc}/u.test(text), 'contains a control character');
}

const identifierCell = createTextCell(100).refine((text) => !SCIENTIFIC_NOTATION_PATTERN.test(text), {
  error: ({ input }) => `${String(input)} was rounded by a spreadsheet; format the column as text`,
});

const listCell = z.string().transform((text) => [
  ...new Set(
    text
      .split(/[;；]/)
      .map((item) => item.trim())
      .filter(Boolean),
  ),
]);

const numberCell = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace('−', '-'))
  .regex(/^[+-]?\d+([.,]\d+)?$/, { error: ({ input }) => `expected a number, received "${input}"` })
  .transform((text) => Number(text.replace(',', '.')));

const categoryItem = z
  .string()
  .transform((text) =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  )
  .pipe(z.enum(categoryIdSchema.options, { error: ({ input }) => `"${String(input)}" is not a category id` }));

/** One row, as trimmed text by column name. */
export const recordSchema = z.object({
  external_id: identifierCell,
  name: createTextCell(200),
  name_en: createTextCell(300),
  city_id: numberCell,
  categories: listCell.pipe(z.array(categoryItem).min(1, 'expected at least one category id')),
  tags: listCell.pipe(z.array(createTextCell(100)).max(MAX_TAG_COUNT)),
  address: createTextCell(300),
  district: createTextCell(100),
  latitude: numberCell,
  longitude: numberCell,
  phone: identifierCell,
  opening_hours: createTextCell(1000),
});
export type ImportRecord = z.output<typeof recordSchema>;

export const IMPORT_COLUMNS = Object.keys(recordSchema.shape);
