// Greets her by name and by the hour.
import { firstName } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { profileQuery } from '../../api/account';
import { Txt } from '../../components/Txt';
import { usePickup } from '../../hooks/usePickup';
import { useServerNow } from '../../hooks/useServerNow';
import { wallClock } from '../../utils/city-time';

function partOfDay(hour: number) {
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting() {
  const { t } = useTranslation();
  const name = firstName(useQuery(profileQuery).data?.name ?? '');
  const now = useServerNow(60_000);
  const offset =
    usePickup().city?.utcOffsetMin ?? -new Date(now).getTimezoneOffset();
  return (
    <Txt kind="heading" numberOfLines={1}>
      {t(`home.${partOfDay(wallClock(now, offset).hour())}`, { name })}
    </Txt>
  );
}
