import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { ScrollContent } from '../../src/components/layout/ScrollContent';

/** Renders a 300 pt viewport whose focused input spans 500 to 588 pt of the content. */
async function renderFocusedInput() {
  await renderAsync(<ScrollContent testID="form" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.scrollTo = jest.fn();
  scrollView.getNativeScrollRef = () => ({
    measure: callback => callback(0, 0, 360, 300),
  });
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (_ancestor, callback) => callback(0, 500, 360, 88),
  });
  return scrollView;
}

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

it('scrolls a covered input, and room for its suggestions, above the keyboard', async () => {
  const scrollView = await renderFocusedInput();

  showKeyboard();

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 448 });
});

it('does not scroll when the input is already visible', async () => {
  const scrollView = await renderFocusedInput();
  await fireEventAsync.scroll(screen.getByTestId('form'), {
    nativeEvent: { contentOffset: { y: 450 } },
  });

  showKeyboard();

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
