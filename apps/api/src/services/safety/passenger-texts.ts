// Safety news that reaches her by SMS, since there is no push vendor.
import { DAY_S, type Bilingual } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { Lane } from '../../database/job-queue';
import type { TripRow } from '../../database/models/trips';
import { isFollowed } from '../../database/queries/followers';
import { found } from '../../errors/refusal';
import {
  ARRIVAL_REMINDER,
  CHECK_IN_TEXTS,
  driverArrivedText,
} from '../../i18n/safety-texts';
import { textQuotas, urgentTextQuotas } from '../accounts/text-quotas';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import { fitsQuotas, isUsedUp, returnQuotas, type Quota } from '../quotas';
import type { Consequence } from '../trips/consequence';

interface News {
  name: string;
  lane: Lane;
  /** Nothing, if it is no longer true when the job runs. */
  words(trip: TripRow): Bilingual | null;
  /** Otherwise an app that follows the trip live shows it, and no text is sent. */
  evenIfFollowed?: true;
  /** A limit of its own, beside her caps. */
  limit?(trip: TripRow): Quota;
}

const newsJob = (news: News): Job<{ tripId: string }> => ({
  name: news.name,
  lane: news.lane,
  async run(ctx, { tripId }) {
    if (!news.evenIfFollowed && (await isFollowed(ctx.db, tripId))) return;
    const trip = found(await ctx.db.trips.findByPk(tripId));
    const { phone, language } = found(await ctx.db.users.findByPk(trip.userId));
    const words = news.words(trip);
    const limit = news.limit?.(trip);
    if (!words || !phone || (limit && (await isUsedUp(ctx, limit)))) return;

    const urgent = news.lane === 'urgent';
    const quotas = urgent
      ? urgentTextQuotas(phone, 'check-in')
      : textQuotas(phone, phone);
    if (!(await fitsQuotas(ctx, quotas))) return;
    try {
      await ctx.sms.send({ to: phone, text: words[language] }, { urgent });
    } catch (error) {
      await returnQuotas(ctx, quotas);
      throw error;
    }
    // Counted last, so that a server dying just before loses no text.
    if (limit) await fitsQuotas(ctx, [limit]);
  },
});

/** One text for what happened `at`, however often her connection comes and goes. */
const once = (news: string, at: Date | null): Quota => ({
  key: `texted ${news} ${at?.getTime()}`,
  limit: 1,
  windowS: DAY_S,
  refusal: 'too_many_texts',
});

export const driverArrivedJob = newsJob({
  name: 'driver-arrived',
  lane: 'texts',
  words: ({ status, driver }) =>
    status === 'driver_arrived' && driver ? driverArrivedText(driver) : null,
  limit: ({ id, driverArrivedAt }) => once(`arrival ${id}`, driverArrivedAt),
});

export const textDriverArrival = (ctx: Context, tripId: string, tx: Tx) =>
  enqueue(ctx, driverArrivedJob, { tripId }, tx);

const question: Pick<News, 'words' | 'limit'> = {
  words: ({ checkIn }) => checkIn && CHECK_IN_TEXTS[checkIn],
  limit: ({ id, checkInAt }) => once(`question ${id}`, checkInAt),
};

export const watcherQuestionJob = newsJob({
  ...question,
  name: 'watcher-question',
  lane: 'texts',
});

export const checkInJob = newsJob({
  ...question,
  name: 'check-in',
  lane: 'urgent',
});

export function textQuestion(
  ctx: Context,
  trip: Pick<TripRow, 'id' | 'checkIn'>,
  tx: Tx
) {
  const job = trip.checkIn === 'watcher' ? watcherQuestionJob : checkInJob;
  return enqueue(ctx, job, { tripId: trip.id }, tx);
}

export const arrivalReminderJob = newsJob({
  name: 'arrival-reminder',
  lane: 'texts',
  words: (trip) => (trip.arrivedSafelyAt ? null : ARRIVAL_REMINDER),
  evenIfFollowed: true,
});

export const tellOfDriverArrival: Consequence = async (ctx, trip, move, tx) => {
  if (move.to === 'driver_arrived') await textDriverArrival(ctx, trip.id, tx);
};
