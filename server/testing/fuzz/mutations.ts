import type { Endpoint } from '@tandian/contracts';
import fc from 'fast-check';
import { z } from 'zod';
import { getParamsSchema } from '../../src/infrastructure/http/parseInput';
import type { ApiRequest } from '../requests/sendRequest';
import { CURSORS, FILL_CHARACTERS, FORMATTED_STRINGS, NUMBERS, STRINGS, WRONG_TYPES } from './extremeValues';

/** A location in a request, such as `['body', 'lines', 0, 'quantity']`, with the values to try there. */
export interface Field {
  path: (string | number)[];
  /** Each group is equally likely. */
  valueGroups: unknown[][];
}

/** Flattens the unions and intersections of a JSON Schema. */
function listAlternatives(schema) {
  const members = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return members ? members.flatMap(listAlternatives) : [schema];
}

/** Each defined limit, with the integers on both sides of it. */
function listBoundaries(...limits) {
  return limits.filter((limit) => limit !== undefined).flatMap((limit) => [limit - 1, limit, limit + 1]);
}

function listValueGroups(schema, validValue): unknown[][] {
  if (schema.enum || schema.const) {
    return [schema.enum ?? [schema.const]];
  }
  switch (schema.type) {
    case 'integer':
    case 'number':
      return [NUMBERS, listBoundaries(schema.minimum, schema.maximum)];
    case 'string': {
      // A local time has a pattern and no format.
      const format = /^\d\d:\d\d$/.test(validValue) ? 'time' : schema.format;
      const lengths = listBoundaries(schema.minLength, schema.maxLength).filter((length) => length > 0);
      const texts = lengths.flatMap((length) => FILL_CHARACTERS.map((character) => character.repeat(length)));
      return FORMATTED_STRINGS[format] ? [FORMATTED_STRINGS[format]] : [STRINGS, texts];
    }
    case 'array': {
      const item = validValue?.[0] ?? FORMATTED_STRINGS.uuid[0];
      return [[0, 1, 2, 500, ...listBoundaries(schema.maxItems)].map((length) => Array(length).fill(item))];
    }
    case 'boolean':
      return [[true, false]];
    default:
      return [];
  }
}

/** Includes the optional properties that `validValue` omits. */
function listFields(schema, validValue, path): Field[] {
  const alternatives = listAlternatives(schema);
  const valueGroups =
    path.at(-1) === 'cursor'
      ? [CURSORS]
      : alternatives.flatMap((alternative) => listValueGroups(alternative, validValue));
  const children = alternatives.flatMap(({ items, properties = {} }) =>
    items ? [[0, items]] : Object.entries(properties),
  );
  return [
    { path, valueGroups: valueGroups.filter((values) => values.length > 0) },
    ...(validValue ? children : []).flatMap(([key, child]) => listFields(child, validValue[key], [...path, key])),
  ];
}

export function listRequestFields(endpoint: Endpoint, request: ApiRequest): Field[] {
  const { query, headers, body } = endpoint;
  return Object.entries({ params: getParamsSchema(endpoint), query, headers, body })
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) => listFields(z.toJSONSchema(schema, { io: 'input' }), request[part], [part]))
    .filter(({ path }) => path.length > 1 || path[0] === 'body');
}

/** Values of the field's own type are the more likely, because they can pass validation and reach SQL. */
export function createMutationArbitrary(fields: Field[]) {
  return fc.oneof(
    ...fields.map(({ path, valueGroups }) => {
      const weightedGroups = valueGroups.map((values) => ({ weight: 3, arbitrary: fc.constantFrom(...values) }));
      return fc.record({
        path: fc.constant(path),
        value: fc.oneof(fc.constantFrom(...WRONG_TYPES), ...weightedGroups),
      });
    }),
  );
}

/** Returns a copy of `target` with `value` at `path`. */
export function applyMutation(target, { path: [key, ...remainingPath], value }) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = applyMutation(copy[key], { path: remainingPath, value });
  return copy;
}
