CREATE TYPE consent_state AS ENUM ('pending', 'granted', 'withdrawn');

ALTER TABLE units
  -- An archived unit keeps its device_id, which reserves it for the company.
  ADD device_id text UNIQUE CHECK (device_id IS NULL OR source = 'tracker'),
  -- E.164.
  ADD phone_number text CHECK (phone_number IS NULL OR source = 'network'),
  ADD consent_state consent_state CHECK ((consent_state IS NOT NULL) = (source = 'network')),
  ADD consent_requested_at timestamptz,
  ADD position_requested_at timestamptz,
  -- Fixes and shifts from before this time were deleted on request and cannot be uploaded again.
  ADD deleted_before timestamptz,
  -- A unit's version in the API is this plus latest_positions.version.
  ADD version integer NOT NULL DEFAULT 1;
CREATE UNIQUE INDEX ON units (phone_number) WHERE archived_at IS NULL;

CREATE TABLE fixes (
  company_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  received_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  speed_kmh double precision,
  heading_deg double precision,
  source position_source NOT NULL,
  battery_pct smallint,
  -- Live ingest scatters a unit's rows over the table. INCLUDE lets a track be read from the index alone.
  PRIMARY KEY (company_id, unit_id, recorded_at) INCLUDE (lat, lon, accuracy_m, speed_kmh)
  -- No foreign key, because its check per row takes a quarter of an insert's time. The only
  -- statement that inserts fixes copies company_id and unit_id from a locked row of units.
);

-- The keys of each unit's newest fix and newest drawn fix. Both only move forward.
CREATE TABLE latest_positions (
  company_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  last_fix_at timestamptz NOT NULL,
  last_drawn_fix_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, unit_id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units
) WITH (fillfactor = 50);

CREATE TABLE shifts (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  unit_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz CHECK (ended_at >= started_at),
  is_ended_automatically boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units
);
CREATE INDEX ON shifts (company_id, unit_id, started_at);
CREATE UNIQUE INDEX ON shifts (company_id, unit_id) WHERE ended_at IS NULL;

-- As the phone reported them: a pause can be open, or end later, in a shift that has ended.
CREATE TABLE shift_pauses (
  company_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz CHECK (ended_at >= started_at),
  PRIMARY KEY (company_id, shift_id, started_at),
  FOREIGN KEY (company_id, shift_id) REFERENCES shifts ON DELETE CASCADE
);
