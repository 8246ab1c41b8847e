CREATE TYPE task_state AS ENUM ('sent', 'accepted', 'arrived', 'done', 'cancelled');
CREATE TYPE message_kind AS ENUM ('text', 'task', 'taskCancellation');

CREATE TABLE conversations (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Sorted, so that two users have one conversation.
  member_ids uuid[] NOT NULL,
  -- The highest sequence ever assigned. Deleting messages does not lower it.
  last_sequence integer NOT NULL DEFAULT 0,
  -- Incremented by every message, read mark and deletion.
  version integer NOT NULL DEFAULT 0,
  -- Incremented by every deletion, so that clients discard their copies.
  purge_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, member_ids)
);

CREATE TABLE conversation_members (
  company_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  user_id uuid NOT NULL,
  read_sequence integer NOT NULL DEFAULT 0,
  PRIMARY KEY (company_id, conversation_id, user_id),
  FOREIGN KEY (company_id, conversation_id) REFERENCES conversations,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON conversation_members (company_id, user_id);

CREATE TABLE tasks (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  unit_id uuid NOT NULL,
  -- The unit's employee, or the vehicle's driver when the task was created.
  assignee_id uuid NOT NULL,
  created_by uuid NOT NULL,
  conversation_id uuid NOT NULL,
  title text NOT NULL,
  note text,
  target_lat double precision,
  target_lon double precision,
  target_address text,
  due_at timestamptz,
  state task_state NOT NULL DEFAULT 'sent',
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users,
  FOREIGN KEY (company_id, created_by) REFERENCES users,
  FOREIGN KEY (company_id, conversation_id) REFERENCES conversations,
  CHECK ((target_lat IS NULL) = (target_lon IS NULL))
);
CREATE INDEX ON tasks (company_id, assignee_id, state);
CREATE INDEX ON tasks (company_id, unit_id, state);
CREATE INDEX open_tasks_index
  ON tasks (company_id, coalesce(due_at, 'infinity'), created_at, id)
  WHERE state IN ('sent', 'accepted', 'arrived');
CREATE INDEX closed_tasks_index ON tasks (company_id, updated_at, id)
  WHERE state IN ('done', 'cancelled');

CREATE TABLE task_transitions (
  company_id uuid NOT NULL,
  task_id uuid NOT NULL,
  state task_state NOT NULL,
  user_id uuid NOT NULL,
  -- When the button was tapped, which precedes the upload for an offline phone.
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, task_id, state),
  FOREIGN KEY (company_id, task_id) REFERENCES tasks ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);

CREATE TABLE messages (
  company_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  sequence integer NOT NULL,
  -- Created by the sender's client. The copies of a group message share it.
  id uuid NOT NULL,
  sender_id uuid NOT NULL,
  kind message_kind NOT NULL DEFAULT 'text',
  text text NOT NULL,
  task_id uuid,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, conversation_id, sequence),
  UNIQUE (company_id, conversation_id, id),
  FOREIGN KEY (company_id, conversation_id, sender_id) REFERENCES conversation_members,
  FOREIGN KEY (company_id, task_id) REFERENCES tasks ON DELETE CASCADE,
  CHECK ((kind = 'text') = (task_id IS NULL))
);
CREATE INDEX ON messages (company_id, task_id) WHERE task_id IS NOT NULL;

CREATE TABLE driver_assignments (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The vehicle.
  unit_id uuid NOT NULL,
  user_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, unit_id) REFERENCES units,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON driver_assignments (company_id, unit_id, started_at);
CREATE UNIQUE INDEX ON driver_assignments (company_id, unit_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX ON driver_assignments (company_id, user_id) WHERE ended_at IS NULL;
