// Now, or the time that she is booking for, and the way to change it.
import { offsetAt, type ServiceCity } from '@ohtli/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule } from '../../components/Capsule';
import { serverNow } from '../../store/connection';
import { useRideDraft } from '../../store/ride';
import { dayAndClockText } from '../../utils/city-time';
import { ScheduleDialog } from './ScheduleDialog';

interface Props {
  city?: ServiceCity;
  /** What it reads until she picks a time. */
  unset: 'now' | 'schedule';
}

export function WhenSwitch({ city, unset }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const scheduledFor = useRideDraft((draft) => draft.scheduledFor);
  if (!city) return null;

  const label = scheduledFor
    ? dayAndClockText(scheduledFor, offsetAt(city, scheduledFor), serverNow())
    : t(`booking.${unset}`);
  return (
    <>
      <Capsule
        icon={scheduledFor ? 'calendar' : 'time-outline'}
        label={label}
        name={t('booking.change', { when: label })}
        onPress={() => setOpen(true)}
      />
      {open && <ScheduleDialog city={city} onClose={() => setOpen(false)} />}
    </>
  );
}
