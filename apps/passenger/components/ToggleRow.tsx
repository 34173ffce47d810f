// A choice that is on or off. The whole row is the switch.
import { View } from 'react-native';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title: string;
  detail: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

export function ToggleRow({ title, detail, on, disabled, onChange }: Props) {
  return (
    <Tap
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1 gap-0.5">
        <Txt kind="strong">{title}</Txt>
        <Txt kind="secondary">{detail}</Txt>
      </View>
      <View
        className={`w-[52px] rounded-full p-1 ${on ? 'items-end bg-action' : 'items-start bg-muted/70'}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Tap>
  );
}
