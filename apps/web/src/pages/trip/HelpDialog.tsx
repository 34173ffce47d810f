// What to tell 911, and a way to alert the operator.
import {
  EMERGENCY_NUMBER,
  type LastStreet,
  type SharedTrip,
  type Whereabouts,
} from '@ohtli/contract';
import { call, shieldCheckmark } from 'ionicons/icons';
import { useEffect, useId, useRef, useState } from 'react';
import { ActionButton, buttonLook } from '../../components/ActionButton';
import { Glyph } from '../../components/Glyph';
import { useServerTime } from '../../hooks/useServerTime';
import { fetchLastStreet, sendAlert } from './link';
import { SendButton } from './SendButton';
import { Fact } from './TripFacts';
import type { WatchNews } from './watch-state';
import { ageText, WORDS } from './words';

interface Props {
  trip: SharedTrip;
  tell: (news: WatchNews) => void;
  onClose: () => void;
}

const STREET_EVERY_MS = 15_000;

/** Undefined while it is first looked for. A failure keeps the one before. */
function useLastStreet() {
  const [last, setLast] = useState<LastStreet | null>();
  useEffect(() => {
    async function look() {
      const { data, error } = await fetchLastStreet();
      setLast((before = null) => (error ? before : data));
    }
    void look();
    const timer = setInterval(look, STREET_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return last;
}

function Details({
  trip: { driver, position, passengerPosition },
}: Pick<Props, 'trip'>) {
  const { help } = WORDS;
  const last = useLastStreet();
  const now = useServerTime();
  const spot = (where: Whereabouts | null) =>
    where &&
    `${where.lat.toFixed(5)}, ${where.lng.toFixed(5)} (${ageText(where.at, now)})`;
  const street = last?.street
    ? `${[last.street, last.city].filter(Boolean).join(', ')} (${ageText(last.at, now)})`
    : help.unknown;

  const rows = [
    [WORDS.plate, driver?.plate],
    [help.vehicle, driver && `${driver.vehicleMake} ${driver.vehicleColor}`],
    [help.driver, driver?.firstName],
    [help.lastStreet, last === undefined ? help.locating : street],
    [help.coordinates, spot(position)],
    [help.phone, spot(passengerPosition)],
  ].filter(([, value]) => value);
  return (
    <dl className="flex flex-col gap-2 rounded-choice bg-well p-4">
      {rows.map(([label, value]) => (
        <div key={label}>
          <dt className="text-label font-bold uppercase tracking-wider text-muted">
            {label}
          </dt>
          <dd className="font-semibold tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function HelpDialog({ trip, tell, onClose }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClose}
      className="w-[26rem] rounded-sheet bg-card text-ink backdrop:bg-scrim/60"
    >
      <div className="flex flex-col gap-2 p-5">
        <h2 id={titleId} className="text-heading font-bold">
          {WORDS.help.title}
        </h2>
        <p className="text-secondary text-muted">{WORDS.help.intro}</p>
        <Details trip={trip} />
        <a href={`tel:${EMERGENCY_NUMBER}`} className={buttonLook('alarm')}>
          <Glyph icon={call} />
          {WORDS.help.call}
        </a>
        {trip.operatorAlerted ? (
          <div role="status">
            <Fact icon={shieldCheckmark} tone="good">
              {WORDS.operatorAlerted}
            </Fact>
          </div>
        ) : (
          <SendButton tone="danger" send={sendAlert} tell={tell}>
            {WORDS.help.alert}
          </SendButton>
        )}
        <ActionButton tone="quiet" onClick={() => dialog.current?.close()}>
          {WORDS.help.close}
        </ActionButton>
      </div>
    </dialog>
  );
}
