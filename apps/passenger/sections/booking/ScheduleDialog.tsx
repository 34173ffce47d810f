// Picks when to be picked up, by the city's clocks.
import {
  addSeconds,
  HOUR_S,
  instantOf,
  isBookable,
  WAITS,
  wallTimeAt,
  type ServiceCity,
} from '@ohtli/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogShell } from '../../components/DialogShell';
import { FieldFault } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/services';
import { useServerNow } from '../../hooks/useServerNow';
import { useRideDraft } from '../../store/ride';
import { phoneZoneUnlike, wallClock } from '../../utils/city-time';

const QUARTER_MS = 15 * 60_000;

const inAboutAnHour = (now: number) =>
  addSeconds(Math.round(now / QUARTER_MS) * QUARTER_MS, HOUR_S);

export function ScheduleDialog({
  city,
  onClose,
}: {
  city: ServiceCity;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { WhenPicker } = useServices();
  const now = useServerNow(5000);
  const [wallTime, setWallTime] = useState(() =>
    wallTimeAt(city, useRideDraft.getState().scheduledFor ?? inAboutAnHour(now))
  );
  const zone = phoneZoneUnlike(city.utcOffsetMin);
  const instant = instantOf(city, wallTime);
  const bookable = instant !== null && isBookable(instant, now);
  const dayOf = (aheadS: number) =>
    wallClock(wallTimeAt(city, addSeconds(now, aheadS)), 0);

  function choose(when: Date | null) {
    useRideDraft.setState({ scheduledFor: when?.toISOString() ?? null });
    onClose();
  }

  return (
    <DialogShell
      title={t('booking.title')}
      text={t(zone ? 'booking.notPhoneTime' : 'booking.cityTime', {
        city: city.name,
        zone,
      })}
      actions={[
        {
          label: t('booking.schedule'),
          disabled: !bookable,
          onPress: () => choose(instant),
        },
        {
          label: t('booking.now'),
          look: 'secondary',
          onPress: () => choose(null),
        },
      ]}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    >
      <WhenPicker
        value={wallTime}
        firstDay={dayOf(0).startOf('day').toDate()}
        lastDay={dayOf(WAITS.bookingLatest).endOf('day').toDate()}
        onChange={setWallTime}
      />
      {!bookable && (
        <FieldFault
          message={t(instant ? 'booking.outsideWindow' : 'booking.skippedHour')}
        />
      )}
      <Notice look="good" icon="lock-closed" text={t('booking.promise')} />
    </DialogShell>
  );
}
