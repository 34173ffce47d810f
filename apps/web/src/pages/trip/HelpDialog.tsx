// What to tell 911, and a way to alert the operator.
import { EMERGENCY_NUMBER, type SharedTrip } from '@ohtli/contract';
import { call, shieldCheckmark } from 'ionicons/icons';
import { useEffect, useId, useRef } from 'react';
import { ActionButton, buttonLook } from '../../components/ActionButton';
import { Glyph } from '../../components/Glyph';
import { DetailsFor911 } from './DetailsFor911';
import { sendAlert } from './link';
import { SendButton } from './SendButton';
import { Fact } from './TripFacts';
import type { WatchNews } from './watch-state';
import { WORDS } from './words';

interface Props {
  trip: SharedTrip;
  tell: (news: WatchNews) => void;
  onClose: () => void;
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
        <DetailsFor911 trip={trip} />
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
