ALTER TABLE notifications
  ADD is_read boolean NOT NULL DEFAULT false,
  -- The sessions that have acknowledged the push message.
  ADD delivered_session_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX ON notifications (user_id, created_at) WHERE NOT is_read;

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  muted_groups text[] NOT NULL
);

-- However a session ends, the instance that holds its socket closes it. The payload is a PushEvent.
CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('push', json_build_object('endedSessionId', OLD.id)::text);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_session_end AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION publish_session_end();

ALTER TABLE vouchers ADD is_reminded boolean NOT NULL DEFAULT false;
