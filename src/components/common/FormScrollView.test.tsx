import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const { getNativeScrollRef, scrollTo } = ScrollView.prototype;

function showKeyboard({ inputTop, inputHeight = 50, offsetY = 0 }) {
  getNativeScrollRef.mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, inputTop, 300, inputHeight),
  });
  render(<FormScrollView testID="form" />);
  const form = screen.getByTestId('form');
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: offsetY } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
}

beforeEach(() => scrollTo.mockClear());

test('scrolls an input below the viewport into view, with its hint', () => {
  showKeyboard({ inputTop: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 186 });
});

test('keeps the offset while the input is in view', () => {
  showKeyboard({ inputTop: 400, offsetY: 250 });

  expect(scrollTo).not.toHaveBeenCalled();
});

test('shows the top of an input that is taller than the viewport', () => {
  showKeyboard({ inputTop: 400, inputHeight: 350 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 400 });
});
