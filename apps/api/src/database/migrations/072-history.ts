// Running totals of her trips, and a way to find the accounts just deleted.

export const history = `
-- Apart from users, since it changes under a trip's lock and not under hers.
create table trip_totals (
  user_id uuid primary key references users,
  trips integer not null,
  co2_offset_kg numeric not null
);

create index on users (deleted_at) where deleted_at is not null;
`;
