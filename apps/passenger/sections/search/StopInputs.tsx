// The pickup and the destination. She types in one, and can switch to the other.
import { LIMITS } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { GlyphButton } from '../../components/GlyphButton';
import { RouteRail } from '../../components/RouteStops';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { usePickup } from '../../hooks/usePickup';
import { raised } from '../../themes/shadow';
import { useColours } from '../../themes/useColours';
import type { Stop } from '../../types/routes';

interface Props {
  stop: Stop;
  text: string;
  onType: (text: string) => void;
  onSwitch: (stop: Stop) => void;
}

export function StopInputs({ stop, text, onType, onSwitch }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const { address } = usePickup();
  const prompts = {
    pickup: t('search.pickupPrompt'),
    dropoff: t('home.whereTo'),
  };

  const input = (
    <View
      key={stop}
      className="flex-row items-center rounded-control border-[1.5px] border-brand"
    >
      <TextInput
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        aria-label={t(`ride.${stop}`)}
        placeholder={prompts[stop]}
        placeholderTextColor={colours.muted}
        maxLength={LIMITS.searchLength}
        value={text}
        onChangeText={onType}
        className="min-h-11 min-w-0 flex-1 px-3 text-[16px] text-ink web:outline-none"
      />
      {text !== '' && (
        <GlyphButton
          icon="close-circle"
          label={t('search.clear')}
          onPress={() => onType('')}
        />
      )}
    </View>
  );

  function resting(other: Stop) {
    const shown = (other === 'pickup' && address) || prompts[other];
    return (
      <Tap
        key={other}
        aria-label={`${t(`ride.${other}`)}: ${shown}`}
        onPress={() => onSwitch(other)}
        className="justify-center rounded-control bg-well p-3"
      >
        <Txt numberOfLines={1} tone={shown === address ? 'ink' : 'muted'}>
          {shown}
        </Txt>
      </Tap>
    );
  }

  return (
    <View
      style={raised}
      className="mx-5 mb-3 mt-2 flex-row gap-3 rounded-card bg-card p-4"
    >
      <RouteRail />
      <View className="flex-1 gap-2">
        {stop === 'pickup'
          ? [input, resting('dropoff')]
          : [resting('pickup'), input]}
      </View>
    </View>
  );
}
