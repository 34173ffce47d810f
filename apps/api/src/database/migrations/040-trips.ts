// Drivers, quotes, trips and the offers that join them.

const terms = `
  user_id uuid not null references users,
  city_id uuid not null,
  vehicle_type_id uuid not null,
  vehicle_type jsonb not null,
  pickup jsonb not null,
  dropoff jsonb not null,
  scheduled_for timestamptz,
  utc_offset_min integer not null,
  polyline text not null,
  distance_m integer not null,
  duration_s integer not null,
  free_flow_s integer not null,
  tariff jsonb not null,
  fare integer not null,
  co2_offset_kg double precision not null`;

export const trips = `
create table drivers (
  id uuid primary key,
  name text not null,
  phone text not null,
  photo_url text not null,
  rating double precision not null,
  vehicle_make text not null,
  vehicle_color text not null,
  plate text not null,
  vehicle_type_id uuid not null references vehicle_types,
  token_hash text unique,
  online boolean not null default false,
  suspended boolean not null default false
);

-- Rewritten all the time, so it is narrow and has room to update in place.
create table driver_positions (
  driver_id uuid primary key references drivers,
  lat double precision not null,
  lng double precision not null,
  heading integer not null,
  at timestamptz not null,
  heard_at timestamptz not null,
  -- A grid of about a kilometre, so that few moves touch the index.
  lat_cell double precision generated always as (floor(lat * 100)) stored,
  lng_cell double precision generated always as (floor(lng * 100)) stored
) with (fillfactor = 40);
create index on driver_positions (lat_cell, lng_cell);

create table quotes (
  id uuid primary key,${terms},
  expires_at timestamptz not null
);
create index on quotes (expires_at);
create index on quotes (user_id);

create table trips (
  id uuid primary key,
  serial bigint generated always as identity,
  quote_id uuid not null unique,${terms},
  status text not null,
  version integer not null,
  -- When the status runs out: a booking falls due, or a search gives up.
  deadline_at timestamptz,
  -- When to look for a driver next.
  dispatch_at timestamptz,
  payment_method_id uuid not null references payment_methods,
  payment_method jsonb not null,
  payment_status text not null,
  driver_id uuid references drivers,
  driver jsonb,
  leg jsonb,
  driver_cancellations integer not null default 0,
  music_preference text,
  parcel_recipient_name text,
  parcel_recipient_phone text,
  parcel_notes text,
  rating integer check (rating between 1 and 5),
  comment text,
  cancel_reason text,
  cancel_fee integer not null default 0,
  requested_at timestamptz not null,
  searching_at timestamptz,
  driver_assigned_at timestamptz,
  driver_arrived_at timestamptz,
  in_progress_at timestamptz,
  completed_at timestamptz,
  ended_at timestamptz,
  -- The driver went silent during the ride.
  stalled_at timestamptz,
  foreign key (city_id) references cities,
  foreign key (vehicle_type_id) references vehicle_types
);
create index on trips (user_id, serial desc);
create index on trips (user_id, ended_at);
create index on trips (deadline_at) where deadline_at is not null;
create index on trips (dispatch_at) where dispatch_at is not null;
create unique index one_live_trip_per_driver on trips (driver_id)
  where ended_at is null;

create table trip_events (
  trip_id uuid references trips,
  version integer,
  status text not null,
  actor text not null,
  driver_id uuid references drivers,
  note text,
  at timestamptz not null,
  primary key (trip_id, version)
);

create table trail_points (
  trip_id uuid not null,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  heading integer not null,
  primary key (trip_id, at)
);

create table offers (
  id uuid primary key,
  trip_id uuid not null references trips,
  driver_id uuid not null references drivers,
  status text not null,
  eta_s integer not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on offers (trip_id);
create unique index one_open_offer_per_trip on offers (trip_id)
  where status = 'open';
create unique index one_open_offer_per_driver on offers (driver_id)
  where status = 'open';
`;
