import {
  addDays,
  type Bounds,
  type Coordinates,
  formatTime,
  getWeekdayIndex,
  MINUTES_PER_DAY,
  type SearchFilters,
  toLocalDate,
  toMinuteOfDay,
  toRadians,
} from '@tandian/contracts';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { isWord, listTermTokens, toLexeme } from '../merchants/searchTokens';

/** About 5 km. */
const WIDE_VIEWPORT_DEGREES = 0.05;

/** The filters of a request, with the values that derive from them. */
export interface SearchCriteria extends SearchFilters {
  terms: string[];
  origin: Coordinates;
  timeZone: string;
  now: Date;
  bounds?: Bounds;
}

/** `name` and `details` partition `any`: either the names contain every term, or they do not. */
export type MatchScope = 'any' | 'name' | 'details';

export function buildProjectedDistance(origin: Coordinates): Sql {
  return sql`(location <-> project_location(${origin.lat}, ${origin.lng}))`;
}

function toProjectedMeters(meters: number, origin: Coordinates): number {
  return meters / Math.cos(toRadians(origin.lat));
}

export function buildIndexedRadiusCondition({ origin, radiusMeters }: SearchCriteria): Sql {
  return radiusMeters === undefined
    ? sql`true`
    : sql`
      location <@ circle(project_location(${origin.lat}, ${origin.lng}), ${toProjectedMeters(radiusMeters, origin)})`;
}

/** No index serves this form of the radius, so it leaves the choice of index to the other conditions. */
export function buildRadiusFilter({ origin, radiusMeters }: SearchCriteria): Sql {
  return radiusMeters === undefined
    ? sql`true`
    : sql`${buildProjectedDistance(origin)} <= ${toProjectedMeters(radiusMeters, origin)}`;
}

function buildKeywordCondition({ cityId, terms }: SearchCriteria, scope: MatchScope): Sql {
  if (terms.length === 0) {
    return sql`false`;
  }
  const tokens = [...new Set(terms.flatMap(listTermTokens))];
  const toOperand = (field: 'name' | 'detail', token: string) =>
    toLexeme(cityId, field, token) + (isWord(token) ? ':*' : '');
  const name = tokens.map((token) => toOperand('name', token)).join(' & ');
  const any = tokens.map((token) => `(${toOperand('name', token)} | ${toOperand('detail', token)})`).join(' & ');
  const tokenQueries = { any, name, details: `${any} & !(${name})` };
  // Bigrams can match at separate positions, so a term that has several is also checked whole.
  const substringChecks = terms
    .filter((term) => listTermTokens(term).length > 1)
    .map((term) => sql`strpos(search_text, ${term}) <> 0`);
  return join([sql`search_tokens @@ ${tokenQueries[scope]}::tsquery`, ...substringChecks], ' AND ');
}

export function hasTokenFilter({ query, categoryId }: SearchCriteria): boolean {
  return Boolean(query || categoryId);
}

/** The keyword and the category. */
export function buildTokenCondition(criteria: SearchCriteria, scope: MatchScope = 'any'): Sql {
  const { cityId, query, categoryId } = criteria;
  return sql`${query ? buildKeywordCondition(criteria, scope) : sql`true`}
    AND ${categoryId ? sql`search_tokens @@ ${toLexeme(cityId, 'category', categoryId)}::tsquery` : sql`true`}`;
}

/** Whether `date` is not a closed date and has an interval that passes the jsonpath `predicate`. */
function buildIntervalCondition(date: string, time: string, predicate: string): Sql {
  const path = `$.weekly[${getWeekdayIndex(date)}][*] ? (${predicate})`;
  return sql`
    (NOT hours -> 'closedDates' ? ${date} AND jsonb_path_exists(hours, ${path}, ${JSON.stringify({ time })}))`;
}

function buildOpenNowCondition({ now, timeZone }: SearchCriteria): Sql {
  const today = toLocalDate(now, timeZone);
  const time = formatTime(now, timeZone);
  const isOvernight = time >= '23:00' || time < '07:00';
  // open_minutes ignores closed dates, so the intervals decide for a merchant that has any.
  return sql`
    open_minutes @> ${getWeekdayIndex(today) * MINUTES_PER_DAY + toMinuteOfDay(time)}::integer
    ${isOvernight ? sql`AND is_open_overnight` : empty}
    AND CASE WHEN hours -> 'closedDates' = '[]' THEN true ELSE
      ${buildIntervalCondition(today, time, '@.open <= $time && (@.close > $time || @.close <= @.open)')}
      OR ${buildIntervalCondition(addDays(today, -1), time, '@.close <= @.open && @.close > $time')}
    END`;
}

/** The planner takes city, lat and lng as independent, and so prefers the viewport index even for a whole city. */
function buildBoundsCondition({ south, west, north, east }: Bounds, hasTokenCondition: boolean): Sql {
  // No index serves the first form, which leaves the token index.
  return hasTokenCondition && east - west > WIDE_VIEWPORT_DEGREES
    ? sql`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`
    : sql`lat BETWEEN ${south} AND ${north} AND lng BETWEEN ${west} AND ${east}`;
}

/** Every filter in use except the tokens and the radius, whose best form depends on the query. */
export function buildFilterCondition(criteria: SearchCriteria): Sql {
  const { cityId, minRating, minSpend, maxSpend, openNow, hasDeals, bounds, now } = criteria;
  const conditions = [sql`status = 'active' AND city_id = ${cityId}`];
  if (minRating) {
    conditions.push(sql`rating >= ${minRating}`);
  }
  if (minSpend !== undefined) {
    conditions.push(sql`avg_spend >= ${minSpend}`);
  }
  if (maxSpend !== undefined) {
    conditions.push(sql`avg_spend <= ${maxSpend}`);
  }
  if (openNow) {
    conditions.push(buildOpenNowCondition(criteria));
  }
  if (hasDeals) {
    // OFFSET 0 keeps this a check on each row. As a join it is underestimated, and every seller in the city is read.
    conditions.push(sql`'deals' = ANY (services) AND EXISTS (
      SELECT FROM deals
      WHERE merchant_id = merchants.id AND stock > 0 AND is_deal_on_sale(deals, '{deals}', ${now}) OFFSET 0)`);
  }
  if (bounds) {
    conditions.push(buildBoundsCondition(bounds, hasTokenFilter(criteria)));
  }
  return join(conditions, ' AND ');
}
