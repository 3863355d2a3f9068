-- Whether the hours overlap 23:00–07:00 on any day.
CREATE FUNCTION is_open_overnight(open_minutes int4multirange) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN open_minutes &&
  '{[0,420), [1380,1860), [2820,3300), [4260,4740), [5700,6180), [7140,7620), [8580,9060), [10020,10080)}';

CREATE INDEX merchants_spend_index ON merchants (city_id, avg_spend, id) WHERE status = 'active';
CREATE INDEX merchants_filter_index ON merchants (city_id, rating, avg_spend) WHERE status = 'active';

-- Few merchants are open overnight or sell deals, so a scan of the full indexes would discard most of its rows.
CREATE INDEX merchants_overnight_location_index ON merchants USING gist (city_id, location)
WHERE status = 'active' AND is_open_overnight(open_minutes);
CREATE INDEX merchants_overnight_tokens_index ON merchants USING gin (search_tokens)
WHERE status = 'active' AND is_open_overnight(open_minutes);
CREATE INDEX merchants_deals_location_index ON merchants USING gist (city_id, location)
WHERE status = 'active' AND 'deals' = ANY (services);
CREATE INDEX merchants_deals_tokens_index ON merchants USING gin (search_tokens)
WHERE status = 'active' AND 'deals' = ANY (services);
CREATE INDEX merchants_deals_filter_index ON merchants (city_id, rating, avg_spend)
WHERE status = 'active' AND 'deals' = ANY (services);

-- Map clusters are counted from this index alone.
CREATE INDEX merchants_viewport_index ON merchants (city_id, lat, lng) INCLUDE (location) WHERE status = 'active';

-- The planner chooses between the token index and an ordered scan by token frequency, and each city has its own tokens.
ALTER TABLE merchants ALTER COLUMN search_tokens SET STATISTICS 300;
