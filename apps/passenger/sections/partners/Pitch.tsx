// The opening of a page that invites someone to work with Ohtli.
import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { VehicleArt } from '../../components/VehicleArt';

interface Props {
  vehicle: string;
  headline: string;
  text: string;
}

export function Pitch({ vehicle, headline, text }: Props) {
  return (
    <View className="gap-2 rounded-card bg-tint p-5">
      <VehicleArt code={vehicle} />
      <Txt kind="heading">{headline}</Txt>
      <Txt tone="muted">{text}</Txt>
    </View>
  );
}
