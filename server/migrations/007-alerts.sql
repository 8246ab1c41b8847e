CREATE TYPE alert_kind AS ENUM (
  'geofenceEntered', 'geofenceLeft', 'unitOffline', 'lowBattery', 'taskOverdue'
);

CREATE TABLE alerts (
  company_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind alert_kind NOT NULL,
  unit_id uuid NOT NULL,
  -- Identifies the visit, task, silence or discharge, so that it is reported once.
  episode_key text NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  geofence_id uuid,
  task_id uuid,
  battery_pct smallint,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, unit_id, kind, episode_key),
  FOREIGN KEY (company_id, unit_id) REFERENCES units,
  FOREIGN KEY (company_id, geofence_id) REFERENCES geofences,
  FOREIGN KEY (company_id, task_id) REFERENCES tasks ON DELETE CASCADE
);
CREATE INDEX ON alerts (company_id, task_id) WHERE task_id IS NOT NULL;

-- A manager's inbox: the alerts whose kind they had enabled at the time.
CREATE TABLE alert_recipients (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  alert_id bigint NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, user_id, alert_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, alert_id) REFERENCES alerts ON DELETE CASCADE
);
CREATE INDEX ON alert_recipients (company_id, alert_id);
CREATE INDEX ON alert_recipients (company_id, user_id) WHERE NOT is_read;

-- A kind without a row has its default.
CREATE TABLE alert_settings (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind alert_kind NOT NULL,
  is_enabled boolean NOT NULL,
  PRIMARY KEY (company_id, user_id, kind),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
