// Whether a city takes rides.
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';

export function ActivePill({ active }: { active: boolean }) {
  const { t } = useTranslation();
  return (
    <Pill tone={active ? 'good' : 'idle'}>
      {t(active ? 'cities.active' : 'cities.inactive')}
    </Pill>
  );
}
