import { type Endpoint, idSchema, PATH_PARAMETER_PATTERN } from '@tandian/contracts';
import { z } from 'zod';
import { ApiError } from '../apiError';

const MAX_NESTING_DEPTH = 8;
/** Validation time grows with the count of invalid values. The largest valid body has about 400. */
const MAX_VALUE_COUNT = 2000;
const MAX_REPORTED_ISSUES = 10;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

export function getParamsSchema(endpoint: Endpoint): z.ZodObject {
  const names = Array.from(endpoint.path.matchAll(PATH_PARAMETER_PATTERN), (match) => match[1]);
  return endpoint.params ?? z.object(Object.fromEntries(names.map((name) => [name, idSchema])));
}

/** Also refuses NUL and lone surrogates, which PostgreSQL cannot store, so that no schema has to check for them. */
function assertWithinLimits(input: unknown, partName: string): void {
  const nodes = [{ value: input, path: partName, depth: 1 }];
  // The loop also visits the nodes that it appends.
  for (const { value, path, depth } of nodes) {
    if (typeof value === 'string' && (value.includes('\0') || LONE_SURROGATE_PATTERN.test(value))) {
      throw new ApiError('invalid_input', `${path} contains a NUL character or a lone surrogate`);
    }
    if (typeof value !== 'object' || value === null) {
      continue;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw new ApiError('invalid_input', `${path} is nested deeper than ${MAX_NESTING_DEPTH} levels`);
    }
    if (nodes.length + Object.values(value).length > MAX_VALUE_COUNT) {
      throw new ApiError('payload_too_large', `${partName} has more than ${MAX_VALUE_COUNT} values`);
    }
    for (const [key, child] of Object.entries(value)) {
      nodes.push({ value: child, path: `${path}.${key}`, depth: depth + 1 });
    }
  }
}

/** Validates one part of a request, such as `body`, and throws `invalid_input` naming the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  partName: string,
): z.output<Schema> {
  assertWithinLimits(value, partName);
  const result = schema.safeParse(value);
  if (!result.success) {
    const issues = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => ({ path: [partName, ...path].join('.'), message }));
    throw new ApiError('invalid_input', issues.map(({ path, message }) => `${path}: ${message}`).join('; '), {
      issues,
    });
  }
  return result.data;
}
