-- A cache of each unit's History totals per company day. The key holds the day's
-- bounds instead of its date, so a change of time zone matches no earlier row.
CREATE TABLE daily_totals (
  company_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  -- Set until the totals are computed. A result is stored only under the lease that it was computed for.
  lease_id uuid DEFAULT gen_random_uuid(),
  distance_m integer NOT NULL DEFAULT 0,
  moving_time_s integer NOT NULL DEFAULT 0,
  stop_count integer NOT NULL DEFAULT 0,
  -- False when none of the day's fixes is drawn.
  has_track boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, unit_id, started_at, ended_at),
  FOREIGN KEY (company_id, unit_id) REFERENCES units
);
