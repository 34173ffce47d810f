// A screen with no map: a title, content that scrolls, and its main action.
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackTile } from '../components/BackTile';
import { Txt } from '../components/Txt';
import { ActionBar } from './ActionBar';
import { useBottomGap } from './useBottomGap';

interface Props {
  title?: string;
  back?: boolean;
  /** Stays above the keyboard and the home bar. */
  actions?: ReactNode;
  /** False when the content is a list that scrolls and pads itself. */
  scroll?: boolean;
  /** Keeps the end in view as the content grows, as a conversation does. */
  followsEnd?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  back,
  actions,
  scroll = true,
  followsEnd,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();
  const bottomGap = useBottomGap(!!actions);
  const scroller = useRef<ScrollView>(null);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        style={{ paddingTop: top + 16 }}
        className="flex-row items-center gap-3 px-5 pb-2"
      >
        {back && <BackTile />}
        {title !== undefined && (
          <Txt kind={back ? 'heading' : 'title'} className="flex-1">
            {title}
          </Txt>
        )}
      </View>
      {scroll ? (
        <ScrollView
          ref={scroller}
          // A page of text alone can still be scrolled by keyboard.
          tabIndex={0}
          onContentSizeChange={() =>
            followsEnd && scroller.current?.scrollToEnd({ animated: false })
          }
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          <View
            style={{ paddingBottom: bottomGap + 20 }}
            className="grow gap-4 px-5 pt-2"
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={{ paddingBottom: bottomGap }} className="flex-1">
          {children}
        </View>
      )}
      <ActionBar>{actions}</ActionBar>
    </KeyboardAvoidingView>
  );
}
