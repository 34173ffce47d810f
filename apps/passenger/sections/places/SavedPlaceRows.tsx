// Her saved places, to move or remove. Home and work are there even when unset.
import type { SavedPlace } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeSavedPlace } from '../../api/places';
import { GlyphButton } from '../../components/GlyphButton';
import { ListRow } from '../../components/ListRow';
import { Menu, MenuRow } from '../../components/Menu';
import { useScreens } from '../../hooks/useScreens';
import type { PlaceLabel } from '../../types/routes';
import { toastFailure } from '../../utils/toast';
import { labelRow } from './label-row';

function PlaceRow({ id, kind, name, point }: PlaceLabel & Partial<SavedPlace>) {
  const { t } = useTranslation();
  const screens = useScreens();
  const remove = useMutation({
    mutationFn: removeSavedPlace,
    onError: toastFailure,
  });
  const row = {
    ...labelRow({ kind, name }),
    detail: point?.address ?? t('places.unset'),
    onPress: () => screens.navigate('SavePlace', { kind, name }),
  };
  if (!id) return <MenuRow {...row} />;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow {...row} />
      </View>
      <GlyphButton
        icon="trash-outline"
        label={t('places.remove', { name: row.title })}
        disabled={remove.isPending}
        onPress={() => remove.mutate(id)}
      />
    </View>
  );
}

export function SavedPlaceRows({ places }: { places: SavedPlace[] }) {
  const ofKind = (wanted: SavedPlace['kind']) =>
    places.filter(({ kind }) => kind === wanted);
  return (
    <Menu>
      <PlaceRow kind="home" name="" {...ofKind('home')[0]} />
      <PlaceRow kind="work" name="" {...ofKind('work')[0]} />
      {ofKind('other').map((place) => (
        <PlaceRow key={place.id} {...place} />
      ))}
    </Menu>
  );
}
