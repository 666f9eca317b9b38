import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetProps } from '../../src/device';
import { FocusScrollArea } from '../../src/ui/focus';
import { makeStyles, sizes } from '../../src/ui/theme';

// The library's own handle and background tell screen readers that they are sliders.
const Handle = () => <View style={useStyles().handle} />;
const Background = ({ style }: BottomSheetBackgroundProps) => <View style={[style, useStyles().background]} />;

/** The `Modal` makes it a dialog: it holds a screen reader's focus, and Android's Back closes it. */
export function Sheet({ label, open, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <GestureHandlerRootView>
          <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={label}
            enablePanDownToClose
            // Only the handle drags, so that scrolling a form or turning a picker's wheel never closes the sheet.
            enableContentPanningGesture={false}
            onClose={onClose}
            topInset={top + 16}
            handleComponent={Handle}
            backgroundComponent={Background}
          >
            <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              <View
                onAccessibilityEscape={onClose}
                style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
              >
                <FocusScrollArea scrollViewRef={scrollViewRef}>{children}</FocusScrollArea>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((theme) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  background: {
    pointerEvents: 'none',
    backgroundColor: theme.page,
    borderTopLeftRadius: sizes.corner,
    borderTopRightRadius: sizes.corner,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: theme.edge,
  },
}));
