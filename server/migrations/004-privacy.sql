ALTER TABLE companies
  -- NULL selects the clients' standard text, in the user's language.
  ADD notice_text text,
  ADD notice_version integer NOT NULL DEFAULT 1,
  -- NULL keeps location history indefinitely.
  ADD retention_days integer;

CREATE TABLE notice_acknowledgements (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  version integer NOT NULL,
  acknowledged_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id, version),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);

CREATE TYPE deletion_request_state AS ENUM ('pending', 'done', 'rejected');

CREATE TABLE deletion_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The subject: a user, or a unit without one, such as a basic phone.
  user_id uuid,
  unit_id uuid,
  requested_at timestamptz NOT NULL,
  state deletion_request_state NOT NULL DEFAULT 'pending',
  note text,
  resolved_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, unit_id) REFERENCES units,
  CHECK (num_nonnulls(user_id, unit_id) = 1)
);
CREATE UNIQUE INDEX deletion_requests_pending_subject_key
  ON deletion_requests (company_id, coalesce(user_id, unit_id))
  WHERE state = 'pending';

-- Lets a browser download a user's data without the app's bearer token.
CREATE TABLE export_tickets (
  company_id uuid NOT NULL,
  session_id uuid NOT NULL,
  ticket_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, session_id),
  FOREIGN KEY (company_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
