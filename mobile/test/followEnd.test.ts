import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useFollowEnd } from '@/components/chat/useFollowEnd';

jest.useFakeTimers();

const VIEWPORT_HEIGHT = 400;
const CONTENT_HEIGHT = 2000;
const END_OFFSET = CONTENT_HEIGHT - VIEWPORT_HEIGHT;

/** Attaches the hook to a mock ScrollView that is scrolled to its end. */
function renderAtEnd() {
  const { result } = renderHook(() => useFollowEnd(true));
  const { scrollProps } = result.current;
  const scrollToEnd = jest.fn();

  function scrollTo(y, { viewportHeight = VIEWPORT_HEIGHT, contentHeight = CONTENT_HEIGHT } = {}) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: viewportHeight },
    };
    act(() => scrollProps.onScroll({ nativeEvent }));
  }

  function resizeContent(height) {
    act(() => scrollProps.onContentSizeChange(390, height));
    jest.runOnlyPendingTimers();
  }

  scrollProps.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  resizeContent(CONTENT_HEIGHT);
  scrollTo(END_OFFSET);
  scrollProps.ref.current = { scrollToEnd };
  return { result, scrollProps, scrollToEnd, scrollTo, resizeContent };
}

test('scrolling up stops following', () => {
  const { scrollTo, resizeContent, scrollToEnd } = renderAtEnd();
  scrollTo(END_OFFSET - 5);
  resizeContent(2100);
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('scrolling back to the end resumes following', () => {
  const { scrollTo, resizeContent, scrollToEnd } = renderAtEnd();
  scrollTo(900);
  scrollTo(END_OFFSET);
  resizeContent(2100);
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('an overscroll does not stop following', () => {
  const { scrollTo, resizeContent, scrollToEnd } = renderAtEnd();
  scrollTo(END_OFFSET + 80);
  scrollTo(END_OFFSET);
  resizeContent(2100);
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('closing the keyboard does not stop following', () => {
  const { scrollTo, resizeContent, scrollToEnd } = renderAtEnd();
  scrollTo(1290, { viewportHeight: 700 });
  resizeContent(2100);
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('new text does not scroll the thread during a drag', () => {
  const { scrollProps, resizeContent, scrollToEnd } = renderAtEnd();
  scrollProps.onScrollBeginDrag();
  resizeContent(2100);
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('a late scroll event does not cancel the pause for an expanding reply', () => {
  const { result, scrollTo, resizeContent, scrollToEnd } = renderAtEnd();
  result.current.pauseFollowing();
  scrollTo(END_OFFSET + 100, { contentHeight: CONTENT_HEIGHT + 100 });
  resizeContent(9000);
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('awayFromEnd clears when a collapsing reply brings the end into view', () => {
  const { result, resizeContent } = renderAtEnd();
  result.current.pauseFollowing();
  resizeContent(9000);
  expect(result.current.awayFromEnd).toBe(true);
  resizeContent(CONTENT_HEIGHT);
  expect(result.current.awayFromEnd).toBe(false);
});

test('only Android waits a frame before it scrolls to new content', () => {
  const { scrollProps, scrollToEnd } = renderAtEnd();
  act(() => scrollProps.onContentSizeChange(390, 2100));
  expect(scrollToEnd).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
