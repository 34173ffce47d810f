// A full-screen map under a bottom sheet. The camera fits its scene into the
// part that the sheet leaves free.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { MapScene } from '@ohtli/theme';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../contexts/services';
import { raised } from '../themes/shadow';
import { ActionBar } from './ActionBar';
import { useBottomGap } from './useBottomGap';

/** With the map's own margin, this clears the controls. */
const CONTROLS_INSET = 28;
const CONTROLS_REST = 44;
const HANDLE_HEIGHT = 20;
/** Pulled down, the sheet still shows its heading. */
const LOWERED_HEIGHT = 80;
const LEAST_MAP_HEIGHT = 130;
/** When a keyboard leaves little room, the sheet has it before the map. */
const LEAST_SHEET_HEIGHT = 300;

export const MapInsets = createContext({ top: 0, bottom: 0 });

/** The map of a MapPage. */
export function PageMap(scene: Omit<MapScene, 'insets'>) {
  const { MapView } = useServices();
  return <MapView {...scene} insets={use(MapInsets)} />;
}

function SheetHandle() {
  return (
    <View
      style={{ height: HANDLE_HEIGHT }}
      className="items-center justify-center"
    >
      <View className="h-1 w-10 rounded-full bg-muted/40" />
    </View>
  );
}

function SheetGround() {
  return (
    <View
      style={raised}
      className="pointer-events-none absolute inset-0 rounded-t-sheet bg-card"
    />
  );
}

interface Props {
  map: ReactNode;
  /** Buttons that float over the top of the map. */
  controls: ReactNode;
  /** Stays below the sheet, however long its content is. */
  actions?: ReactNode;
  /** The sheet holds a form, and may cover the map. */
  tall?: boolean;
  children: ReactNode;
}

export function MapPage({ map, controls, actions, tall, children }: Props) {
  const safeTop = useSafeAreaInsets().top;
  const bottomGap = useBottomGap(!!actions);
  const [pageHeight, setPageHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(LOWERED_HEIGHT);
  const [lowered, setLowered] = useState(false);

  const top = safeTop + CONTROLS_INSET;
  const tallest = Math.max(
    pageHeight - top - (tall ? CONTROLS_REST : LEAST_MAP_HEIGHT),
    Math.min(pageHeight - safeTop, LEAST_SHEET_HEIGHT)
  );
  const openHeight = Math.min(contentHeight + HANDLE_HEIGHT, tallest);
  const snapPoints = useMemo(() => [LOWERED_HEIGHT, openHeight], [openHeight]);
  const bottom = lowered ? LOWERED_HEIGHT : openHeight;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-card">
      <View
        testID="map-page"
        className="flex-1 overflow-hidden"
        // A screen under another is laid out with no height.
        onLayout={({ nativeEvent }) =>
          setPageHeight(nativeEvent.layout.height || pageHeight)
        }
      >
        <MapInsets value={insets}>{map}</MapInsets>
        <View
          style={{ top: safeTop + 16 }}
          className="pointer-events-box-none absolute inset-x-5 flex-row justify-between gap-3"
        >
          {controls}
        </View>
        {pageHeight > 0 && (
          <BottomSheet
            index={1}
            snapPoints={snapPoints}
            // Its own sizing can miss content that changes while it opens.
            enableDynamicSizing={false}
            animateOnMount={false}
            onChange={(index) => setLowered(index === 0)}
            handleComponent={SheetHandle}
            backgroundComponent={SheetGround}
            // As one control, the sheet would hide its content from screen readers.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
          >
            <BottomSheetScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
            >
              <View
                style={{ paddingBottom: bottomGap + 12 }}
                className="min-h-20 gap-3 px-5"
                onLayout={({ nativeEvent }) =>
                  setContentHeight(nativeEvent.layout.height || contentHeight)
                }
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        )}
      </View>
      <ActionBar>{actions}</ActionBar>
    </KeyboardAvoidingView>
  );
}
