// The places that she saved, then where she went lately: each one tap away.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { recentPlacesQuery, savedPlacesQuery } from '../../api/places';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { usePlaceChoice } from '../../hooks/usePlaceChoice';
import { useScreens } from '../../hooks/useScreens';
import type { Stop } from '../../types/routes';
import { labelRow } from '../places/label-row';

export function UsualPlaces({ stop, most }: { stop: Stop; most?: number }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { choosePoint } = usePlaceChoice(stop);
  const saved = useQuery(savedPlacesQuery);
  const recent = useQuery(recentPlacesQuery);
  if (saved.isPending || recent.isPending) return <Skeleton count={1} />;

  const savedRows = (saved.data ?? []).map(({ id, point, ...label }) => (
    <ListRow
      key={id}
      {...labelRow(label)}
      detail={point.address}
      onPress={() => choosePoint(point)}
    />
  ));
  const recentRows = (recent.data ?? [])
    .filter(
      ({ address }) =>
        !saved.data?.some(({ point }) => point.address === address)
    )
    .map((point) => (
      <ListRow
        key={point.address}
        icon="time-outline"
        title={point.address}
        onPress={() => choosePoint(point)}
      />
    ));
  const invitation = saved.data?.length === 0 && (
    <ListRow
      key="invitation"
      icon="bookmark-outline"
      title={t('places.invite')}
      onPress={() => screens.navigate('SavedPlaces')}
    />
  );
  const rows = [...savedRows, ...recentRows];
  return (
    <>
      {rows.length === 0 && (
        <Txt kind="secondary" className="py-2">
          {t('search.tip')}
        </Txt>
      )}
      {[...rows, invitation].slice(0, most)}
    </>
  );
}
