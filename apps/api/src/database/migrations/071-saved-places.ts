// Her home, her work and the other places that she names.

export const savedPlaces = `
create table saved_places (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  name text not null,
  point jsonb not null,
  unique (user_id, kind, name)
);
`;
