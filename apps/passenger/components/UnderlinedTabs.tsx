// Switches between the lists of one screen.
import { View } from 'react-native';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlinedTabs<Value>({
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="tablist" className="flex-row border-b border-line">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={`-mb-px flex-1 items-center justify-center border-b-[3px] ${chosen ? 'border-brand' : 'border-transparent'}`}
          >
            <Txt kind="strong" tone={chosen ? 'ink' : 'muted'}>
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}
