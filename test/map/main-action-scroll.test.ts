import { NavigationContainer } from '@react-navigation/native';
import { act, renderHookAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { useMainActionScroll } from '../../src/components/map/use-main-action-scroll';

const MAX_OFFSET = 135;
const PANEL_TOP = 240;
const ACTION_HEIGHT = 50;

async function renderMainActionScroll() {
  const actionRef = { current: null };
  const scrollOffset = makeMutable(0);
  const { result } = await renderHookAsync(
    () => useMainActionScroll(actionRef, scrollOffset, MAX_OFFSET),
    { wrapper: NavigationContainer },
  );
  const { scrollProps, panelProps } = result.current;
  const scrollTo = jest.fn();
  scrollProps.ref.current = { scrollTo };
  panelProps.ref.current = {};

  /** `overflowHeight` is the distance from the window's bottom down to the action's bottom. */
  async function layOutAction(overflowHeight) {
    const bottom = Dimensions.get('window').height + overflowHeight;
    actionRef.current = {
      measureLayout: (_panel, callback) =>
        callback(0, bottom - ACTION_HEIGHT - PANEL_TOP, 300, ACTION_HEIGHT),
    };
    await act(async () =>
      panelProps.onLayout({ nativeEvent: { layout: { y: PANEL_TOP } } }),
    );
  }

  return {
    layOutAction,
    beginDrag: scrollProps.onScrollBeginDrag,
    scrollOffset,
    scrollTo,
    getScrollOffset: () => scrollTo.mock.lastCall?.[0].y ?? 0,
  };
}

it.each([
  ['does not scroll to an action that is in view', -20, 0],
  ['scrolls a covered action into view, with a margin', 30, 34],
  ['covers the whole map when less than half would remain', 100, MAX_OFFSET],
  ['scrolls no further than the maximum offset', 300, MAX_OFFSET],
])('%s', async (_description, overflowHeight, expectedOffset) => {
  const { layOutAction, getScrollOffset } = await renderMainActionScroll();

  await layOutAction(overflowHeight);

  expect(getScrollOffset()).toBe(expectedOffset);
});

it('scrolls again when the action moves, because short content can limit a scroll', async () => {
  const { layOutAction, scrollTo } = await renderMainActionScroll();
  await layOutAction(100);

  await layOutAction(130);

  expect(scrollTo).toHaveBeenCalledTimes(2);
});

it('does not scroll once the user has dragged', async () => {
  const { layOutAction, beginDrag, getScrollOffset } =
    await renderMainActionScroll();
  beginDrag();

  await layOutAction(30);

  expect(getScrollOffset()).toBe(0);
});

it('does not undo a scroll that had no drag', async () => {
  const { layOutAction, scrollOffset, scrollTo } =
    await renderMainActionScroll();
  scrollOffset.set(200);

  await layOutAction(30);

  expect(scrollTo).not.toHaveBeenCalled();
});
