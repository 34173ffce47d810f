// Her stars and comment for a trip, as a form.
import { ratingDetails } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { rateTrip } from '../api/trips';
import { toastDone } from '../utils/toast';
import { useCheckedForm } from './useCheckedForm';

export function useRatingForm(id: string, onRated?: () => void) {
  const { t } = useTranslation();
  return useCheckedForm(
    ratingDetails,
    { rating: 0, comment: '' },
    async (details) => {
      await rateTrip({ id, ...details });
      toastDone(t('trip.rated'));
      onRated?.();
    }
  );
}
