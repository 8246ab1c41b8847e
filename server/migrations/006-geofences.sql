-- The earliest fix time from which each kind of derived data is out of date, or NULL.
-- No index covers them, so that ingest's update of this row stays heap-only.
ALTER TABLE latest_positions
  ADD visits_stale_from timestamptz,
  ADD totals_stale_from timestamptz,
  -- Holds a visits_stale_from that the evaluation has taken over, until its replay commits.
  ADD visits_replay_from timestamptz;

CREATE TABLE geofences (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text,
  -- Arrivals and departures from this time on raise alerts. NULL turns them off.
  alerts_enabled_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  archived_at timestamptz,
  PRIMARY KEY (company_id, id)
);

-- Every shape that a geofence has had. A fix is tested against the one that was valid at its time.
CREATE TABLE geofence_boundaries (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  geofence_id uuid NOT NULL,
  shape jsonb NOT NULL,
  valid_from timestamptz NOT NULL,
  -- NULL for the current shape of a geofence that is not archived.
  valid_to timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, geofence_id) REFERENCES geofences
);
CREATE UNIQUE INDEX ON geofence_boundaries (company_id, geofence_id) WHERE valid_to IS NULL;

CREATE TABLE visits (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  geofence_id uuid NOT NULL,
  -- The times of the first and the last fix at the geofence.
  arrived_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL CHECK (last_seen_at >= arrived_at),
  -- NULL while the visit is open.
  departed_at timestamptz CHECK (departed_at = last_seen_at),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units,
  FOREIGN KEY (company_id, geofence_id) REFERENCES geofences
) WITH (fillfactor = 80);
CREATE INDEX ON visits (company_id, unit_id, coalesce(departed_at, 'infinity'));
CREATE INDEX ON visits (company_id, geofence_id, coalesce(departed_at, 'infinity'));
CREATE INDEX ON visits (company_id, geofence_id) WHERE departed_at IS NULL;
