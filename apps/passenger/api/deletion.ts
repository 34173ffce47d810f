// Deleting her account, and what she should know first.
import { queryOptions } from '@tanstack/react-query';
import { call, forgetAccount } from './client';

async function fetchLooseEnds() {
  const [live, booked, dues] = await Promise.all([
    call('listTrips', { status: 'live' }),
    call('listTrips', { status: 'scheduled' }),
    call('listDues'),
  ]);
  return {
    riding: live.data.length > 0,
    bookings: booked.data.length,
    owed: dues.reduce((sum, { amount }) => sum + amount, 0),
  };
}
export type LooseEnds = Awaited<ReturnType<typeof fetchLooseEnds>>;

/** Never cached: she decides on how things stand now. */
export const looseEndsQuery = queryOptions({
  queryKey: ['loose-ends'],
  queryFn: fetchLooseEnds,
  staleTime: 0,
  gcTime: 0,
});

export async function deleteAccount(): Promise<void> {
  await call('deleteAccount');
  await forgetAccount();
}
