import { z } from 'zod';
import {
  cityIdSchema,
  createListSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positiveAmountSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';

export const MAX_GUIDE_ENTRIES = 20;
export const MAX_CHILD_AGE = 17;

export const guideSectionSchema = z.enum(['wedding', 'family', 'overseas']);
export type GuideSection = z.infer<typeof guideSectionSchema>;

export const activitySettingSchema = z.enum(['indoor', 'outdoor']);
export type ActivitySetting = z.infer<typeof activitySettingSchema>;

const venueSchema = z.object({
  tableCapacity: z.int().min(1).max(500),
  tablePrice: positiveAmountSchema,
  strengths: createTextSchema(1, 200),
  weaknesses: createTextSchema(1, 200),
});
export type Venue = z.infer<typeof venueSchema>;

const ageSchema = z.int().min(0).max(MAX_CHILD_AGE);
const activitySchema = z
  .object({ minAge: ageSchema, maxAge: ageSchema, setting: activitySettingSchema })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, {
    path: ['maxAge'],
    message: 'maxAge must be at least minAge',
    params: { rule: 'belowMinAge' },
  });

const entryInputSchema = z.object({
  merchantId: idSchema,
  note: createTextSchema(1, 1000),
  /** Present exactly in the wedding section. */
  venue: venueSchema.nullable().default(null),
  /** Present exactly in the family section. */
  activity: activitySchema.nullable().default(null),
});

const guideFieldsSchema = z.object({
  section: guideSectionSchema,
  cityId: cityIdSchema,
  title: createTextSchema(1, 60),
  subtitle: createTextSchema(0, 60).default(''),
  coverMediaId: idSchema.nullable().default(null),
  authorName: createTextSchema(1, 40),
  authorTitle: createTextSchema(0, 60).default(''),
  text: createTextSchema(1, 10_000),
  isPublished: z.boolean().default(false),
});

export const guideInputSchema = guideFieldsSchema
  .extend({ entries: z.array(entryInputSchema).max(MAX_GUIDE_ENTRIES) })
  .refine(({ section, entries }) => entries.every(({ venue }) => (venue !== null) === (section === 'wedding')), {
    path: ['entries'],
    message: 'venue is required in the wedding section, and must be null in any other',
  })
  .refine(({ section, entries }) => entries.every(({ activity }) => (activity !== null) === (section === 'family')), {
    path: ['entries'],
    message: 'activity is required in the family section, and must be null in any other',
  })
  .refine(({ entries }) => new Set(entries.map((entry) => entry.merchantId)).size === entries.length, {
    path: ['entries'],
    message: 'each merchantId must occur once',
  })
  .refine(({ isPublished, entries }) => !isPublished || entries.length > 0, {
    path: ['entries'],
    message: 'a published guide must have an entry',
    params: { rule: 'tooFew', limit: 1 },
  });
export type GuideInput = z.output<typeof guideInputSchema>;

const guideEntrySchema = entryInputSchema.extend({ merchant: merchantSummarySchema });
export type GuideEntry = z.infer<typeof guideEntrySchema>;

const guideSummarySchema = guideFieldsSchema.omit({ text: true }).extend({
  id: idSchema,
  cityName: z.string(),
  cityNameZh: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type GuideSummary = z.infer<typeof guideSummarySchema>;

const guideSchema = guideSummarySchema.extend({ text: z.string(), entries: z.array(guideEntrySchema) });
export type Guide = z.infer<typeof guideSchema>;

const guideQuerySchema = pageQuerySchema.extend({
  section: guideSectionSchema.optional(),
  cityId: cityIdSchema.optional(),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .optional(),
});
export type GuideQuery = z.output<typeof guideQuerySchema>;

const queryAgeSchema = z.coerce.number<number>().pipe(ageSchema).optional();
const guideEntryQuerySchema = z.object({
  section: guideSectionSchema,
  cityId: cityIdSchema,
  /** An activity matches when its age range overlaps this one. */
  minAge: queryAgeSchema,
  maxAge: queryAgeSchema,
  setting: activitySettingSchema.optional(),
});
export type GuideEntryQuery = z.output<typeof guideEntryQuerySchema>;

export const guideEndpoints = {
  listGuides: {
    method: 'get',
    path: '/guides',
    access: 'public',
    query: guideQuerySchema,
    response: createPageSchema(guideSummarySchema),
  },
  getGuide: { method: 'get', path: '/guides/:guideId', access: 'public', response: guideSchema },
  listGuideEntries: {
    method: 'get',
    path: '/guide-entries',
    access: 'public',
    query: guideEntryQuerySchema,
    response: createListSchema(guideEntrySchema),
  },
  listManagedGuides: {
    method: 'get',
    path: '/admin/guides',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(guideSummarySchema),
  },
  createGuide: {
    method: 'post',
    path: '/admin/guides',
    access: 'admin',
    body: guideInputSchema,
    response: guideSchema,
  },
  updateGuide: {
    method: 'put',
    path: '/admin/guides/:guideId',
    access: 'admin',
    body: guideInputSchema,
    response: guideSchema,
  },
  deleteGuide: { method: 'delete', path: '/admin/guides/:guideId', access: 'admin', response: emptySchema },
} as const satisfies Record<string, Endpoint>;
