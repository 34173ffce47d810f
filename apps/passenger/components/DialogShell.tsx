// The one shell for every dialog, with its actions stacked at full width.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, type Action } from './ActionButton';
import { FailureNotice } from './Notice';
import { Txt } from './Txt';

interface Props {
  title: string;
  text?: string;
  failure?: string | null;
  actions: Action[];
  /** The last button, which Android's back button and Escape also press. */
  dismiss: Pick<Action, 'label' | 'onPress'>;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function DialogShell({
  title,
  text,
  failure,
  actions,
  dismiss,
  children,
}: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={dismiss.onPress}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 justify-center bg-scrim/60 px-5"
      >
        <View
          style={{ marginTop: top + 16, marginBottom: bottom + 16 }}
          className="shrink rounded-sheet bg-card"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 p-5"
          >
            <View className="gap-2">
              <Txt kind="heading">{title}</Txt>
              {text !== undefined && <Txt tone="muted">{text}</Txt>}
            </View>
            {children}
          </ScrollView>
          <View className="gap-2 px-5 pb-5">
            <FailureNotice text={failure} />
            {actions.map((action, index) => (
              <ActionButton key={index} {...action} />
            ))}
            <ActionButton look="secondary" {...dismiss} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
