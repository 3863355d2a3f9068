-- A film's cinemas are read nearest first, and only up to the limit.
DROP INDEX merchants_film_index;
CREATE INDEX merchants_film_index ON merchants USING gist (city_id, location)
WHERE status = 'active' AND 'film' = ANY (services);

-- The search for time-limited deals reads the names of their merchants from this index alone.
CREATE INDEX merchants_deals_name_index ON merchants (id) INCLUDE (name, name_en) WHERE 'deals' = ANY (services);

CREATE INDEX ON vouchers (user_id, expires_at) WHERE status = 'unused';
CREATE INDEX ON products (category, review_count DESC, id);
