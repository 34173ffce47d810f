// Tickets, their replies, and companies that ask to be contacted.

export const support = `
create table support_tickets (
  id uuid primary key,
  number integer generated always as identity,
  user_id uuid not null references users,
  trip_id uuid references trips,
  topic text not null,
  message text not null,
  status text not null,
  -- The operator's e-mail about it is not queued yet.
  unmailed boolean not null default true,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on support_tickets (user_id, number);
create index on support_tickets (status, number);
create index on support_tickets (number) where unmailed;

create table ticket_replies (
  id uuid primary key,
  serial bigint generated always as identity,
  ticket_id uuid not null references support_tickets on delete cascade,
  author text not null,
  message text not null,
  created_at timestamptz not null
);
create index on ticket_replies (ticket_id, serial);

create table company_leads (
  id uuid primary key,
  serial bigint generated always as identity,
  -- Who sent it, so that it is erased with her account.
  user_id uuid not null references users,
  company_name text not null,
  contact_name text not null,
  contact_email text not null,
  fleet_size integer not null,
  created_at timestamptz not null
);
create index on company_leads (user_id);
`;
