// What a watcher can do: ask her, or get help.
import type { SharedTrip } from '@ohtli/contract';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { HelpDialog } from './HelpDialog';
import { sendQuestion } from './link';
import { SendButton } from './SendButton';
import type { WatchNews } from './watch-state';
import { WORDS } from './words';

interface Props {
  trip: SharedTrip;
  tell: (news: WatchNews) => void;
}

export function WatcherActions({ trip, tell }: Props) {
  const [helping, setHelping] = useState(false);
  const { emergencyAt, arrivedSafelyAt, allWellAt } = trip;
  return (
    <div className="flex flex-col gap-2">
      {!emergencyAt && !arrivedSafelyAt && (
        // Her answer clears a refusal that is still showing.
        <SendButton key={allWellAt} send={sendQuestion} tell={tell}>
          {WORDS.ask}
        </SendButton>
      )}
      <ActionButton
        tone={emergencyAt ? 'alarm' : 'danger'}
        onClick={() => setHelping(true)}
      >
        {emergencyAt ? WORDS.help.title : WORDS.somethingWrong}
      </ActionButton>
      {helping && (
        <HelpDialog trip={trip} tell={tell} onClose={() => setHelping(false)} />
      )}
    </div>
  );
}
