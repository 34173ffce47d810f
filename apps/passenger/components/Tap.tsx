// Anything that can be pressed: big enough for a thumb, and it shows the press.
import { Pressable, type PressableProps } from 'react-native';

export function Tap({
  className = '',
  disabled,
  ...pressable
}: PressableProps) {
  const dimmed = disabled && !pressable['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${dimmed ? 'opacity-40' : ''} ${className}`}
      {...pressable}
    />
  );
}
