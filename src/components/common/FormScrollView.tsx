import { type ReactElement, useEffect, useRef } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

/** The space kept under the focused input, which holds its hint or error. */
const INPUT_BOTTOM_MARGIN = 36;

/**
 * A `ScrollView` that keeps the focused input in view when the keyboard shrinks it.
 * Android's native view does so itself. On iOS the input would stay behind the footer.
 */
export function FormScrollView(
  scrollViewProps: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return;
    }
    // Until the keyboard's animation ends, scrollTo clamps to the view's former height.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const nativeScrollView = scrollView?.getNativeScrollRef();
      if (!scrollView || !nativeScrollView) {
        return;
      }
      // measureLayout ignores the scroll offset, and does not call back for an input outside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        nativeScrollView,
        (_left, top, _width, height) => {
          const minOffsetY = Math.min(
            top + height + INPUT_BOTTOM_MARGIN - viewport.current.height,
            top,
          );
          if (viewport.current.offsetY < minOffsetY) {
            scrollView.scrollTo({ y: minOffsetY });
          }
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offsetY = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={100}
    />
  );
}
