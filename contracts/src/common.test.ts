import { expect, it } from 'vitest';
import { instantSchema, latitudeSchema } from './common';

it.each(['2999-12-31T23:59:59-08:00', '1970-01-01T00:00:00+08:00'])(
  'rejects %s, whose UTC year is out of range',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);

it('reads a subnormal coordinate as zero', () => {
  expect(latitudeSchema.parse(5e-324)).toBe(0);
});
