CREATE TABLE teams (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- An archived unit keeps its team, so that the team's past reports still include it.
ALTER TABLE units
  ADD team_id uuid,
  ADD FOREIGN KEY (company_id, team_id) REFERENCES teams;
CREATE INDEX ON units (company_id, team_id) WHERE team_id IS NOT NULL;

-- The consent texts of imported basic phones that the gateway has not accepted yet.
CREATE TABLE queued_consent_requests (
  company_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, unit_id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units
);
CREATE INDEX ON queued_consent_requests (next_attempt_at);
