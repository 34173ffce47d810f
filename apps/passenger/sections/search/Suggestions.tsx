// The places that match what she is typing.
import { distanceText, metresBetween, type Place } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { placeSearchQuery } from '../../api/places';
import type { GlyphName } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Signpost } from '../../components/Signpost';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { usePickup } from '../../hooks/usePickup';
import { usePlaceChoice } from '../../hooks/usePlaceChoice';
import type { PlacePurpose } from '../../types/routes';

const ICONS: Record<Place['kind'], GlyphName> = {
  landmark: 'location-outline',
  station: 'subway-outline',
  street: 'trail-sign-outline',
  corner: 'git-merge-outline',
  address: 'home-outline',
  neighbourhood: 'map-outline',
};

export function Suggestions({
  purpose,
  text,
}: {
  purpose: PlacePurpose;
  text: string;
}) {
  const { t } = useTranslation();
  const { spot } = usePickup();
  const { choosePlace, saving } = usePlaceChoice(purpose);
  const [settled] = useDebounce(text, 200);
  const search = useQuery(placeSearchQuery(settled, spot));
  if (saving) return <Skeleton count={1} />;

  const row = (place: Place) => (
    <ListRow
      key={[place.name, place.lat, place.lng].join()}
      icon={ICONS[place.kind]}
      title={place.name}
      detail={place.address}
      onPress={() => choosePlace(place)}
    >
      {spot && (
        <Txt kind="secondary">{distanceText(metresBetween(spot, place))}</Txt>
      )}
    </ListRow>
  );

  return (
    <Loaded query={search}>
      {(places) =>
        places.length > 0 ? (
          places.map(row)
        ) : (
          <Signpost
            icon="search"
            title={t('search.nothing')}
            text={t('search.nothingHint')}
          />
        )
      }
    </Loaded>
  );
}
