// An amount that matters, on its tint.
import { pesos } from '@ohtli/contract';
import { View } from 'react-native';
import { Txt } from './Txt';

interface Props {
  title: string;
  detail: string;
  centavos: number;
}

export function PricePanel({ title, detail, centavos }: Props) {
  return (
    <View className="flex-row items-center gap-3 rounded-choice bg-tint p-4">
      <View className="flex-1">
        <Txt kind="strong">{title}</Txt>
        <Txt kind="secondary">{detail}</Txt>
      </View>
      <Txt kind="title" role={undefined} tone="action">
        {pesos(centavos)}
      </Txt>
    </View>
  );
}
