// What the page knows, and how news changes it. News may come out of order.
import { isDriven, type CarPosition, type SharedTrip } from '@ohtli/contract';

export type Closure = 'link_expired' | 'link_unavailable';

export interface WatchState {
  trip?: SharedTrip;
  closure?: Closure;
  unreachable?: boolean;
}

export type WatchNews =
  | { type: 'shared'; shared: SharedTrip }
  | { type: 'position'; position: CarPosition }
  | { type: 'failed'; code: string };

const latest = (known: CarPosition | null, heard: CarPosition | null) =>
  known && heard && known.at > heard.at ? known : heard;

export function withNews(state: WatchState, news: WatchNews): WatchState {
  const { trip, closure } = state;
  if (closure) return state;

  switch (news.type) {
    case 'failed':
      return news.code === 'link_expired' || news.code === 'link_unavailable'
        ? { closure: news.code }
        : { trip, unreachable: true };
    case 'position':
      return trip && isDriven(trip.status)
        ? { trip: { ...trip, position: latest(trip.position, news.position) } }
        : state;
    case 'shared': {
      const { shared } = news;
      if (trip && trip.version > shared.version) return { trip };
      const isSameLeg =
        trip?.status === shared.status &&
        trip.driver?.plate === shared.driver?.plate;
      const position = latest(
        isSameLeg ? trip.position : null,
        shared.position
      );
      return { trip: { ...shared, position } };
    }
  }
}
