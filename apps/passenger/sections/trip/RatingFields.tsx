// One to five stars, and a comment if she likes.
import { firstName, type TripSummary } from '@ohtli/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field, FieldFault } from '../../components/Field';
import { Glyph } from '../../components/Glyph';
import { Panel } from '../../components/Panel';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import type { useRatingForm } from '../../hooks/useRatingForm';
import { wordingFor } from '../../utils/labels';

interface Props {
  trip: TripSummary;
  form: ReturnType<typeof useRatingForm>;
}

export function RatingFields({ trip, form }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const comment = useWatch({ control, name: 'comment' });
  const { field, fieldState } = useController({ control, name: 'rating' });
  const question = t('trip.howWasIt', {
    name: firstName(trip.driver?.name ?? ''),
    ...wordingFor(trip),
  });
  return (
    <Panel>
      <View className="items-center gap-1">
        <Txt kind="strong" className="text-center">
          {question}
        </Txt>
        <View
          role="radiogroup"
          aria-label={question}
          className="flex-row gap-1"
        >
          {[1, 2, 3, 4, 5].map((count) => (
            <Tap
              key={count}
              role="radio"
              aria-checked={count === field.value}
              aria-label={t('trip.stars', { count })}
              onPress={() => field.onChange(count)}
              className="items-center justify-center"
            >
              <Glyph
                size={36}
                name={count <= field.value ? 'star' : 'star-outline'}
                colour={count <= field.value ? 'warning' : 'muted'}
              />
            </Tap>
          ))}
        </View>
        {fieldState.invalid && <FieldFault message={t('trip.pickStars')} />}
      </View>
      <Field
        control={control}
        name="comment"
        label={t('trip.comment')}
        multiline
      />
      <DiscardGuard form={{ unsaved: form.unsaved && !!comment }} />
    </Panel>
  );
}
