import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

it.each([
  ['scrolls to a covered input and its message', { y: 400, height: 50 }, [[{ y: 198 }]]],
  ['shows the top of an input that exceeds the viewport', { y: 400, height: 350 }, [[{ y: 400 }]]],
  ['does not scroll for a visible input', { y: 100, height: 50 }, []],
])('%s', (_behaviour, { y, height }, expectedCalls) => {
  ScrollView.prototype.scrollTo.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, handleLayout) => handleLayout(0, y, 390, height),
  });
  render(<KeyboardAwareScrollView />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(expectedCalls);
});
