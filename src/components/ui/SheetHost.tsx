import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {ComponentType, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

/** Fills its parent, and shows each descendant `Sheet` above `children`. It loads Reanimated. */
export function SheetHost({children}: {children: ReactNode}) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** For a screen whose stack has no `SheetHost`. */
export function withSheetHost<Props extends object>(
  Screen: ComponentType<Props>,
) {
  return function ScreenWithSheetHost(props: Props) {
    return (
      <SheetHost>
        <Screen {...props} />
      </SheetHost>
    );
  };
}
