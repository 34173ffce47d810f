// She is seldom looking at the app when a booking falls due, so she gets a text.
import { isDriven } from '@ohtli/contract';
import type { TripRow } from '../../database/models/trips';
import { BOOKING_FAILED, bookingHasDriver } from '../../i18n/trip-texts';
import { enqueue, type Job } from '../job';
import type { Consequence } from './consequence';

const hasFailed = ({ status }: TripRow) =>
  status === 'no_driver' || status === 'cancelled_by_driver';

/** Nothing, if the driver that it was about has since left the trip. */
function newsOf(trip: TripRow, driverId: string | null) {
  if (!driverId) return BOOKING_FAILED;
  return trip.driver?.id === driverId && isDriven(trip.status)
    ? bookingHasDriver(trip.driver)
    : null;
}

export const bookingNewsJob: Job<{ tripId: string; driverId: string | null }> =
  {
    name: 'booking-news',
    lane: 'texts',
    async run({ db, sms }, { tripId, driverId }) {
      const trip = await db.trips.findByPk(tripId, { rejectOnEmpty: true });
      const user = await db.users.findByPk(trip.userId);
      const news = newsOf(trip, driverId);
      if (!news || !user?.phone) return;
      await sms.send({ to: user.phone, text: news[user.language] });
    },
  };

export const textBookingNews: Consequence = async (ctx, trip, move, tx) => {
  const assigned = move.to === 'driver_assigned';
  if (!trip.scheduledFor || !(assigned || hasFailed(trip))) return;
  const driverId = assigned ? trip.driverId : null;
  await enqueue(ctx, bookingNewsJob, { tripId: trip.id, driverId }, tx);
};
