// Her home, her work and her other places.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { savedPlacesQuery } from '../api/places';
import { Loaded } from '../components/Loaded';
import { Txt } from '../components/Txt';
import { Page } from '../layout/Page';
import { AddPlace } from '../sections/places/AddPlace';
import { SavedPlaceRows } from '../sections/places/SavedPlaceRows';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  return (
    <Page back title={t('places.title')}>
      <Txt tone="muted">{t('places.hint')}</Txt>
      <Loaded query={useQuery(savedPlacesQuery)}>
        {(places) => (
          <>
            <SavedPlaceRows places={places} />
            <AddPlace places={places} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
