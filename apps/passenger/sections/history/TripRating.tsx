// The rating that she gave, or the form for it while there is still time.
import { isRatingOpen, type TripSummary } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Panel } from '../../components/Panel';
import { SubmitButton } from '../../components/SubmitButton';
import { Txt } from '../../components/Txt';
import { useRatingForm } from '../../hooks/useRatingForm';
import { serverNow } from '../../store/connection';
import { RatingFields } from '../trip/RatingFields';

export function TripRating({ trip }: { trip: TripSummary }) {
  const { t } = useTranslation();
  const form = useRatingForm(trip.id);
  const { rating, comment } = trip;

  if (rating !== null) {
    return (
      <Panel title={t('history.yourRating')}>
        <View
          accessible
          role="img"
          aria-label={t('trip.stars', { count: rating })}
          className="flex-row gap-1"
        >
          {[1, 2, 3, 4, 5].map((star) => (
            <Glyph
              key={star}
              size={24}
              name={star <= rating ? 'star' : 'star-outline'}
              colour="warning"
            />
          ))}
        </View>
        {comment !== null && <Txt tone="muted">{comment}</Txt>}
      </Panel>
    );
  }
  if (!isRatingOpen(trip, serverNow())) return null;
  return (
    <>
      <RatingFields trip={trip} form={form} />
      <SubmitButton label={t('trip.sendRating')} form={form} />
    </>
  );
}
