CREATE TYPE service_status AS ENUM ('active', 'suspended');
CREATE TYPE user_role AS ENUM ('admin', 'manager', 'employee');
CREATE TYPE unit_kind AS ENUM ('employee', 'vehicle');
CREATE TYPE position_source AS ENUM ('app', 'tracker', 'network');

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  service_status service_status NOT NULL DEFAULT 'active',
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE units (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind unit_kind NOT NULL,
  source position_source NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  archived_at timestamptz,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE users (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Stored trimmed and in lower case.
  login text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role user_role NOT NULL,
  unit_id uuid,
  -- NULL from an invitation or password reset until activation.
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now(),
  deactivated_at timestamptz,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, unit_id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units
);

CREATE TABLE activation_codes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);

CREATE TABLE sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON sessions (company_id, user_id);

CREATE TABLE audit_events (
  company_id uuid NOT NULL REFERENCES companies,
  id bigint GENERATED ALWAYS AS IDENTITY,
  action text NOT NULL,
  occurred_at timestamptz NOT NULL,
  -- NULL for an operator command.
  actor_id uuid,
  subject_user_id uuid,
  subject_unit_id uuid,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, actor_id) REFERENCES users,
  FOREIGN KEY (company_id, subject_user_id) REFERENCES users,
  FOREIGN KEY (company_id, subject_unit_id) REFERENCES units
);
CREATE INDEX ON audit_events (company_id, subject_user_id, id);
CREATE INDEX ON audit_events (company_id, subject_unit_id, occurred_at);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter requires. Rows live for seconds,
-- and UNLOGGED keeps their positions and message text out of the WAL.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
