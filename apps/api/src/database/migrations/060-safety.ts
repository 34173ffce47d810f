// Share links, alerts, and what keeps a passenger safe on a trip.

export const safety = `
alter table trips
  add boarding_pin text,
  add wrong_pins integer not null default 0,
  add shared_at timestamptz,
  -- Why she is being asked whether all is well, until she answers.
  add check_in text,
  add check_in_at timestamptz,
  add check_in_due_at timestamptz,
  add all_well_at timestamptz,
  add emergency_at timestamptz,
  add arrived_safely_at timestamptz,
  add arrival_due_at timestamptz,
  -- Where the car was when the trip ended.
  add final_position jsonb;
create index on trips (check_in_due_at) where check_in_due_at is not null;
create index on trips (arrival_due_at) where arrival_due_at is not null;
create index on trips (user_id) where emergency_at is not null;
create index on drivers (phone);

create table safety_choices (
  user_id uuid primary key references users,
  boarding_pin boolean not null,
  auto_share text not null,
  auto_share_contact_ids uuid[] not null
);

create table share_links (
  id uuid primary key,
  trip_id uuid not null references trips,
  token_hash text not null unique,
  origin text not null,
  contact_id uuid references emergency_contacts on delete set null,
  -- The name of whom the server texted it to.
  sent_to text,
  created_at timestamptz not null,
  opened_at timestamptz,
  expires_at timestamptz,
  revoked boolean not null default false,
  -- It expired, and its open pages were told.
  closed boolean not null default false
);
create index on share_links (trip_id);
create index on share_links (contact_id) where contact_id is not null;
create index on share_links (expires_at) where not closed;

create table safety_alerts (
  id uuid primary key,
  trip_id uuid not null references trips,
  kind text not null,
  raised_at timestamptz not null,
  -- From her own phone.
  passenger_position jsonb,
  resolved_at timestamptz,
  resolved_by text,
  resolution text
);
create index on safety_alerts (trip_id);
create unique index one_open_alert_of_a_kind on safety_alerts (trip_id, kind)
  where resolved_at is null;

-- Each socket on which a passenger follows a trip. Sockets renew their rows,
-- so losing the table in a crash loses nothing.
create unlogged table trip_followers (
  id uuid primary key,
  trip_id uuid not null,
  seen_at timestamptz not null
);
create index on trip_followers (trip_id);
`;
