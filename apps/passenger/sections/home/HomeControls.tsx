// Over Home's map: the city that she is in, and the way back to her position.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { GlyphButton } from '../../components/GlyphButton';
import { Txt } from '../../components/Txt';
import { usePickup } from '../../hooks/usePickup';
import { useRideDraft } from '../../store/ride';
import { useWhereabouts } from '../../store/whereabouts';
import { raised } from '../../themes/shadow';

export function HomeControls({ onRecentre }: { onRecentre: () => void }) {
  const { t } = useTranslation();
  const { city } = usePickup();
  const located = useWhereabouts(({ status }) => status === 'found');

  function startFromHere() {
    useRideDraft.setState({ pickup: null });
    onRecentre();
  }

  return (
    <>
      <View
        style={raised}
        className="h-11 shrink flex-row items-center gap-2 rounded-full bg-card pl-3 pr-4"
      >
        <BrandMark size={24} />
        <Txt kind="small" numberOfLines={1} className="shrink">
          {city?.name ?? 'Ohtli'}
        </Txt>
      </View>
      {located && (
        <GlyphButton
          tile
          icon="locate"
          label={t('search.myLocation')}
          onPress={startFromHere}
        />
      )}
    </>
  );
}
