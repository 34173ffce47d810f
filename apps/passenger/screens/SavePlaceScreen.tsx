// She finds the address of a place that she is saving.
import { LIMITS } from '@ohtli/contract';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../components/Field';
import { Page } from '../layout/Page';
import { labelRow } from '../sections/places/label-row';
import { SearchShortcuts } from '../sections/search/SearchShortcuts';
import { Suggestions } from '../sections/search/Suggestions';
import type { ScreenProps } from '../types/routes';

export function SavePlaceScreen({ route }: ScreenProps<'SavePlace'>) {
  const { t } = useTranslation();
  const label = route.params;
  const { control } = useForm({ defaultValues: { typed: '' } });
  const text = useWatch({ control, name: 'typed' }).trim();
  return (
    <Page back title={labelRow(label).title}>
      <Field
        control={control}
        name="typed"
        label={t('places.address')}
        placeholder={t('places.addressPrompt')}
        maxLength={LIMITS.searchLength}
        enterKeyHint="search"
        autoCorrect={false}
        autoFocus
      />
      <View>
        {text !== '' && <Suggestions purpose={label} text={text} />}
        <SearchShortcuts purpose={label} />
      </View>
    </Page>
  );
}
