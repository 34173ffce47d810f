// Where the service runs, and its tariffs.

export const cities = `
create table cities (
  id uuid primary key,
  name text not null unique,
  boundary jsonb not null,
  timezone text not null,
  active boolean not null,
  payment_kinds text[] not null,
  safety_notice jsonb,
  traffic_factors double precision[] not null
    check (cardinality(traffic_factors) = 24)
);

create table vehicle_types (
  id uuid primary key,
  city_id uuid not null references cities,
  code text not null,
  label text not null,
  seats integer not null,
  base_fare integer not null,
  per_km integer not null,
  per_min integer not null,
  min_fare integer not null,
  co2_per_km double precision not null,
  active boolean not null,
  -- Types are listed in the order they were added.
  serial integer generated always as identity,
  unique (city_id, code)
);
`;
