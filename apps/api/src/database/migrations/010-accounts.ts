// Passengers, how they sign in, and what belongs to them.

export const accounts = `
create table users (
  id uuid primary key,
  phone text unique,
  name text not null default '',
  email text,
  default_payment_method_id uuid,
  music_preference text,
  language text not null,
  company_account_id uuid,
  -- One column, because a new sign-in ends the token before it.
  token_hash text unique,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (phone is not null or deleted_at is not null)
);

create table sign_in_codes (
  phone_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table quotas (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table emergency_contacts (
  id uuid primary key,
  user_id uuid not null references users,
  name text not null,
  phone text not null,
  created_at timestamptz not null,
  unique (user_id, phone)
);

create table payment_methods (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  processor_token text,
  label text not null,
  last4 text,
  created_at timestamptz not null,
  removed_at timestamptz
);
create index on payment_methods (user_id);

alter table users add foreign key (default_payment_method_id)
  references payment_methods;
`;
