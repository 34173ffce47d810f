// Where the trip stands, in a line, with its ETA and progress.
import {
  addSeconds,
  DRIVEN_STATUSES,
  durationText,
  type SharedTrip,
  type TripStatus,
} from '@ohtli/contract';
import { nameIn, timeText, WORDS } from './words';

function stageOf(status: TripStatus) {
  if (status === 'quoted' || status === 'requested') return 'searching';
  if (status === 'cancelled_by_driver' || status === 'cancelled_by_passenger')
    return 'cancelled';
  return status;
}

/** Her own word comes before the driver's. */
function herWord(trip: SharedTrip) {
  if (trip.emergencyAt) return WORDS.askedForHelp(nameIn(trip));
  return trip.arrivedSafelyAt && WORDS.arrived(nameIn(trip));
}

export function Headline({ trip }: { trip: SharedTrip }) {
  const { status, position, parcel } = trip;
  const said = herWord(trip);
  const isRiding = status === 'in_progress';
  const heading =
    !said && (isRiding || status === 'driver_assigned') && position;
  const step = DRIVEN_STATUSES.indexOf(status);
  return (
    <div>
      <p className="text-label font-bold uppercase tracking-wider text-muted">
        {(parcel ? WORDS.parcelFrom : WORDS.tripOf)(nameIn(trip))}
      </p>
      <h1
        className={`text-heading font-bold ${trip.emergencyAt ? 'text-danger' : ''}`}
      >
        <span aria-live="polite">
          {said ?? WORDS[parcel ? 'parcel' : 'ride'][stageOf(status)]}
        </span>
        {heading && (
          <span className="inline-block whitespace-pre">{` · ${durationText(heading.etaS)}`}</span>
        )}
      </h1>
      {heading && (
        <p className="text-secondary text-muted">
          {(isRiding ? WORDS.arrivalAround : WORDS.pickupAround)(
            timeText(addSeconds(heading.at, heading.etaS))
          )}
        </p>
      )}
      {step >= 0 && (
        <div className="mt-3 flex gap-1.5">
          {DRIVEN_STATUSES.map((each, index) => (
            <span
              key={each}
              className={`h-1 flex-1 rounded-full ${index <= step ? 'bg-brand' : 'bg-line'}`}
            />
          ))}
        </div>
      )}
    </div>
  );
}

export const HeadlineSkeleton = () => (
  <div
    role="status"
    aria-label={WORDS.loading}
    className="flex flex-col gap-4 *:rounded-control *:bg-well motion-safe:animate-pulse"
  >
    <span className="h-8 w-2/3" />
    <span className="h-5 w-1/2" />
    <span className="h-14" />
    <span className="h-12" />
    <span className="h-12" />
  </div>
);
