// Companies, holds, what is due, bank deposits and the ledger.

export const payments = `
create table company_accounts (
  id uuid primary key,
  name text not null,
  created_at timestamptz not null
);
alter table users add foreign key (company_account_id)
  references company_accounts;
alter table payment_methods
  add company_account_id uuid references company_accounts;

create table payment_setups (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  setup_token text,
  return_url text not null,
  expires_at timestamptz not null
);

create table holds (
  id uuid primary key,
  pays_for uuid not null,
  method_id uuid not null references payment_methods,
  trip_id uuid references trips,
  amount integer not null,
  state text not null,
  order_id text unique,
  return_url text not null,
  approval_url text,
  approval_ends_at timestamptz,
  step_key uuid,
  step_amount integer not null check (step_amount <= amount),
  review_at timestamptz,
  phone_hash text
);
create index on holds (pays_for);
create index on holds (trip_id);
create index on holds (review_at) where review_at is not null;

create table dues (
  trip_id uuid primary key references trips,
  user_id uuid not null references users,
  phone_hash text,
  amount integer not null check (amount >= 0),
  state text not null,
  reference text not null,
  late_on date not null,
  created_at timestamptz not null
);
create index on dues (user_id) where state <> 'settled';
create index on dues (phone_hash) where phone_hash is not null;
create index on dues (late_on) where state = 'expected';
create index on dues (reference);
create unique index one_open_due_per_reference on dues (reference)
  where state <> 'settled';

create table deposits (
  id uuid primary key,
  fingerprint text not null unique,
  date date not null,
  reference text,
  amount integer not null check (amount > 0),
  description text not null,
  status text not null,
  trip_id uuid references trips,
  created_at timestamptz not null
);
create index on deposits (status);
create index on deposits (trip_id);

create table ledger_entries (
  id uuid primary key,
  serial bigint generated always as identity,
  -- Null for a hold that never became a trip.
  trip_id uuid references trips,
  hold_id uuid references holds,
  method_id uuid references payment_methods,
  kind text not null,
  amount integer not null check (amount > 0),
  at timestamptz not null
);
create index on ledger_entries (trip_id);
create unique index once_per_hold on ledger_entries (hold_id, kind)
  where kind in ('held', 'renewed', 'charged', 'released');

create function refuse_ledger_change() returns trigger language plpgsql
  as 'begin raise exception ''The ledger is append-only''; end';
create trigger append_only before update or delete or truncate
  on ledger_entries execute function refuse_ledger_change();
`;
