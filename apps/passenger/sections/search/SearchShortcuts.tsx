// The ways to give a place without typing it.
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useScreens } from '../../hooks/useScreens';
import { useRideDraft } from '../../store/ride';
import { useWhereabouts } from '../../store/whereabouts';
import type { PlacePurpose } from '../../types/routes';

export function SearchShortcuts({ purpose }: { purpose: PlacePurpose }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const located = useWhereabouts(({ status }) => status === 'found');

  function startFromHere() {
    useRideDraft.setState({ pickup: null });
    screens.navigate('Search', { stop: 'dropoff' });
  }

  return (
    <>
      {purpose === 'pickup' && located && (
        <ListRow
          icon="locate"
          title={t('search.myLocation')}
          onPress={startFromHere}
        />
      )}
      <ListRow
        icon="pin-outline"
        title={t('search.onMap')}
        onPress={() => screens.navigate('PickOnMap', { purpose })}
      />
    </>
  );
}
