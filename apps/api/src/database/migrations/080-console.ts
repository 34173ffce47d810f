// Operators, the record of what they change, and indexes for their lists.

export const operatorConsole = `
create table operators (
  id uuid primary key,
  name text not null,
  email text not null unique,
  -- Null once access has ended. The row stays for the audit trail.
  password_hash text
);

create table operator_sessions (
  token_hash text primary key,
  operator_id uuid not null references operators,
  expires_at timestamptz not null
);

create table audit_entries (
  id uuid primary key,
  serial bigint generated always as identity unique,
  operator_id uuid not null references operators,
  action text not null,
  subject_id uuid,
  details json not null,
  confirmed boolean not null,
  at timestamptz not null
);

create table boundary_uploads (
  id uuid primary key,
  boundary jsonb not null,
  uploaded_at timestamptz not null
);

-- Names and plates are found however they are typed.
create function search_key(typed text) returns text
  language sql immutable parallel safe
  return regexp_replace(lower(normalize(typed, nfkd)), '[^a-z0-9]', '', 'g');
-- In a database that is not UTF-8 it fails: better now than during a ride.
select search_key('A12-BCD');

create index on drivers (search_key(name), id);
create index on offers (driver_id, trip_id) where status = 'accepted';
create index on safety_alerts (raised_at, id);
create index on trips (serial);
create index on trips (status, serial) where status <> 'completed';
create index on trips (driver_id, serial) where driver_id is not null;
create index on trips (driver_id, serial) include (rating)
  where rating is not null;
create index on trips (search_key(driver->>'plate'), serial);
create index on trips (city_id, ended_at) where ended_at is not null;
create index on support_tickets (number);
create index on dues (created_at, trip_id) where state <> 'settled';
create index on users (company_account_id) where company_account_id is not null;
create index on payment_methods (company_account_id)
  where company_account_id is not null;
`;
