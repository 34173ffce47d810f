// She finds her destination, or another pickup.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Page } from '../layout/Page';
import { UsualPlaces } from '../sections/search/UsualPlaces';
import { SearchShortcuts } from '../sections/search/SearchShortcuts';
import { StopInputs } from '../sections/search/StopInputs';
import { Suggestions } from '../sections/search/Suggestions';
import type { ScreenProps } from '../types/routes';

export function PlaceSearchScreen({
  route,
  navigation,
}: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { stop } = route.params;
  const [typed, setTyped] = useState({ pickup: '', dropoff: '' });
  const text = typed[stop].trim();

  return (
    <Page back title={t('search.title')} scroll={false}>
      <StopInputs
        stop={stop}
        text={typed[stop]}
        onType={(value) => setTyped({ ...typed, [stop]: value })}
        onSwitch={(other) => navigation.setParams({ stop: other })}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-5 pb-5"
      >
        {text !== '' && <Suggestions key={stop} purpose={stop} text={text} />}
        <SearchShortcuts purpose={stop} />
        {text === '' && <UsualPlaces stop={stop} />}
      </ScrollView>
    </Page>
  );
}
