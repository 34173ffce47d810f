// A rating, as five stars.
import { star } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Ionicon } from './Ionicon';

export function Stars({ stars }: { stars: number }) {
  const { t } = useTranslation();
  return (
    <span
      role="img"
      aria-label={t('trips.stars', { stars })}
      className="inline-flex gap-0.5 align-middle"
    >
      {[1, 2, 3, 4, 5].map((nth) => (
        <Ionicon
          key={nth}
          icon={star}
          className={`size-4 ${nth <= Math.round(stars) ? 'text-warning' : 'text-line'}`}
        />
      ))}
    </span>
  );
}
