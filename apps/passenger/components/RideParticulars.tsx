// What sets a booking or a package apart from a ride now.
import { spacedPhone, type TripSummary } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../store/connection';
import { dayAndClockText } from '../utils/city-time';
import { ListRow } from './ListRow';

export function BookedTime({
  ride,
}: {
  ride: Pick<TripSummary, 'scheduledFor' | 'utcOffsetMin'>;
}) {
  const { t } = useTranslation();
  if (!ride.scheduledFor) return null;
  return (
    <ListRow
      icon="calendar-outline"
      title={dayAndClockText(ride.scheduledFor, ride.utcOffsetMin, serverNow())}
      detail={t('booking.localTime')}
    />
  );
}

type Recipient = Partial<
  Pick<
    TripSummary,
    'parcelRecipientName' | 'parcelRecipientPhone' | 'parcelNotes'
  >
>;

export function ParcelRecipient({ parcel }: { parcel?: Recipient }) {
  const { t } = useTranslation();
  if (!parcel?.parcelRecipientPhone) return null;
  const details = [
    spacedPhone(parcel.parcelRecipientPhone),
    parcel.parcelNotes,
  ];
  return (
    <ListRow
      icon="cube-outline"
      title={t('ride.packageFor', { name: parcel.parcelRecipientName })}
      detail={details.filter(Boolean).join(' · ')}
    />
  );
}
