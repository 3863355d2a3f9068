-- One merchant in 128, by the last byte of its random id. Search counts matches in this sample to choose an index.
CREATE FUNCTION is_in_search_sample(id uuid) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN get_byte(uuid_send(id), 15) % 128 = 0;

CREATE INDEX merchants_sample_tokens_index ON merchants USING gin (search_tokens) WITH (fastupdate = off)
WHERE status = 'active' AND is_in_search_sample(id);
CREATE INDEX merchants_sample_location_index ON merchants USING gist (location)
WHERE status = 'active' AND is_in_search_sample(id);

-- Whether the hours overlap 23:00–07:00 on any day. A column replaces the function, because it has statistics.
DROP INDEX merchants_overnight_location_index, merchants_overnight_tokens_index;
DROP FUNCTION is_open_overnight;
ALTER TABLE merchants ADD is_open_overnight boolean GENERATED ALWAYS AS (open_minutes &&
  '{[0,420), [1380,1860), [2820,3300), [4260,4740), [5700,6180), [7140,7620), [8580,9060), [10020,10080)}') STORED;
CREATE INDEX merchants_overnight_location_index ON merchants USING gist (city_id, location)
WHERE status = 'active' AND is_open_overnight;
CREATE INDEX merchants_overnight_tokens_index ON merchants USING gin (search_tokens)
WHERE status = 'active' AND is_open_overnight;

-- With the last column, a scan in sort order rejects a row by rating or spend without reading it.
DROP INDEX merchants_rating_index, merchants_spend_index;
CREATE INDEX merchants_rating_index ON merchants (city_id, rating_score DESC, id DESC, avg_spend)
WHERE status = 'active';
CREATE INDEX merchants_spend_index ON merchants (city_id, avg_spend, id, rating) WHERE status = 'active';

CREATE INDEX merchants_overnight_rating_index ON merchants (city_id, rating_score DESC, id DESC, avg_spend)
WHERE status = 'active' AND is_open_overnight;
CREATE INDEX merchants_overnight_spend_index ON merchants (city_id, avg_spend, id, rating)
WHERE status = 'active' AND is_open_overnight;
CREATE INDEX merchants_deals_rating_index ON merchants (city_id, rating_score DESC, id DESC, avg_spend)
WHERE status = 'active' AND 'deals' = ANY (services);
CREATE INDEX merchants_deals_spend_index ON merchants (city_id, avg_spend, id, rating)
WHERE status = 'active' AND 'deals' = ANY (services);
