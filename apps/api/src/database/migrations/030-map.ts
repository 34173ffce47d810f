// The imported map. Its routing graph is on disk, in a folder named by its id.

export const map = `
create table map_imports (
  serial integer generated always as identity primary key,
  id text not null,
  bounds jsonb not null
);

create table map_tiles (
  z integer,
  x integer,
  y integer,
  gzipped bytea not null,
  primary key (z, x, y)
);

-- The tables below hold the last two imports, since a server searches the map
-- that it started with.

create table places (
  map_id text,
  id integer,
  kind text not null,
  name text not null,
  other_names text[] not null,
  kind_words text,
  prominence real not null,
  spot point not null,
  -- How far a street runs from its spot.
  reach_m integer,
  street text,
  -- A street close by, for a place with no address of its own.
  near text,
  neighbourhood text,
  primary key (map_id, id)
);
create index on places using gist (spot) where kind in ('landmark', 'station');

-- A corner has a row for each of its two streets, with a spot on that street.
create table corners (
  map_id text not null,
  street_id integer not null,
  cross_id integer not null,
  spot point not null,
  neighbourhood text,
  -- The two streets touch, under the names on their signs.
  signposted boolean not null
);
create index on corners (street_id);
create index on corners using gist (spot) where signposted;

create table houses (
  map_id text not null,
  street_id integer not null,
  number integer not null,
  spot point not null,
  neighbourhood text
);
create index on houses (street_id);
create index on houses using gist (spot);

create table street_spots (
  map_id text not null,
  spot point not null
);
create index on street_spots using gist (spot);
`;
