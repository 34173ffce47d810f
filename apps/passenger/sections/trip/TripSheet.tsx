// The sheet for a trip's status. A cancellation that she has begun stays open
// when a driver is found meanwhile.
import { hasEnded, isDriven, type Trip } from '@ohtli/contract';
import { useState } from 'react';
import { CancelDialog } from './CancelDialog';
import { LiveTripSheet } from './LiveTripSheet';
import { SearchingSheet } from './SearchingSheet';
import { UnservedSheet } from './UnservedSheet';

export function TripSheet({ trip }: { trip: Trip }) {
  const [cancelling, setCancelling] = useState(false);
  const { status } = trip;
  if (status === 'no_driver' || status === 'cancelled_by_driver')
    return <UnservedSheet trip={trip} />;
  // Any other ending is already leading to another screen.
  if (hasEnded(status)) return null;

  const Sheet = isDriven(status) ? LiveTripSheet : SearchingSheet;
  return (
    <>
      <Sheet trip={trip} onCancel={() => setCancelling(true)} />
      {cancelling && status !== 'in_progress' && (
        <CancelDialog trip={trip} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
