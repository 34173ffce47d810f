// The one shell for toasts: a card with a coloured edge.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { raised } from '../themes/shadow';
import { Txt } from './Txt';

const edged = (edge: string) =>
  function EdgedToast({ text1 }: ToastConfigParams<unknown>) {
    if (!text1) return null;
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
      </View>
    );
  };

const SHELLS = { success: edged('bg-brand'), error: edged('bg-danger') };

export function Toasts() {
  return <Toast config={SHELLS} topOffset={useSafeAreaInsets().top + 12} />;
}
