// The imported map. Its routing graph is on disk, in a folder named by its id.

export const map = `
create extension if not exists pg_trgm;
create extension if not exists fuzzystrmatch;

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

create table places (
  id integer generated always as identity primary key,
  kind text not null,
  name text not null,
  address text not null,
  spot point not null,
  words tsvector not null
);
create index on places using gin (words);
create index on places using gist (spot);
`;
