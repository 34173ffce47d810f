// The one shell for toasts: a card with a coloured edge.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { raised } from '../themes/shadow';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const edged = (edge: string) =>
  function EdgedToast({
    text1,
    props,
    hide,
  }: ToastConfigParams<{ onTap?: () => void }>) {
    if (!text1) return null;
    const { onTap } = props;
    return (
      <View
        role="alert"
        style={raised}
        className="w-[90%] flex-row overflow-hidden rounded-control border border-line bg-card"
      >
        <View className={`w-1.5 ${edge}`} />
        <Txt kind="small" className="flex-1 p-4">
          {text1}
        </Txt>
        {onTap && (
          <Tap
            aria-label={text1}
            onPress={() => {
              hide();
              onTap();
            }}
            className="absolute inset-0 items-end justify-center pr-1"
          >
            <Glyph name="chevron-forward" colour="muted" />
          </Tap>
        )}
      </View>
    );
  };

const SHELLS = { success: edged('bg-brand'), error: edged('bg-danger') };

export function Toasts() {
  return <Toast config={SHELLS} topOffset={useSafeAreaInsets().top + 12} />;
}
