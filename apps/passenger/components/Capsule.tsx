// A small rounded button, alone or as one of a set of choices.
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress: () => void;
  icon?: GlyphName;
  /** Says more than `label` to a screen reader. */
  name?: string;
  /** Given, the capsule is a radio button. */
  chosen?: boolean;
  disabled?: boolean;
}

export function Capsule({
  label,
  onPress,
  icon,
  name,
  chosen,
  disabled,
}: Props) {
  const tone = chosen ? 'action' : 'ink';
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      className={`shrink flex-row items-center gap-2 rounded-full border px-4 ${chosen ? 'border-brand bg-tint' : 'border-line bg-card'}`}
    >
      {icon && <Glyph name={icon} size={16} colour={tone} />}
      <Txt kind="small" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Txt>
    </Tap>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function CapsuleChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => (
        <Capsule
          key={option.label}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
