import { useWindowDimensions, type PressableProps } from 'react-native';

import { getPageTurnOffset, type PageDirection } from './scroll-offsets';
import type { StaffLayout } from './staff-layout';
import type { StaffScroll } from './useStaffScroll';

/** A tap within this fraction of the window's width, from the left, turns the page back. */
const PREVIOUS_PAGE_FRACTION = 0.25;

const ACCESSIBILITY_ACTIONS: readonly { name: PageDirection; label: string }[] = [
  { name: 'next', label: 'Next page' },
  { name: 'previous', label: 'Previous page' },
];

export type PageTurnProps = Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns the props that make a Pressable turn the staff's pages. */
export function usePageTurn(
  { getViewport, scrollToOffset }: StaffScroll,
  { systems }: StaffLayout,
): PageTurnProps {
  const { width } = useWindowDimensions();

  function turnPage(isBackward: boolean): void {
    scrollToOffset(getPageTurnOffset(systems, getViewport(), isBackward ? 'previous' : 'next'));
  }

  return {
    onPress: ({ nativeEvent }) => turnPage(nativeEvent.pageX < width * PREVIOUS_PAGE_FRACTION),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => turnPage(nativeEvent.actionName === 'previous'),
  };
}
