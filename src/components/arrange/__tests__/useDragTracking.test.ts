import { act, renderHook } from '@testing-library/react-native';

import { useDragTracking } from '../useDragTracking';

const VISIBLE_ROW_COUNT = 10;

function renderTracking() {
  return renderHook(() => useDragTracking(VISIBLE_ROW_COUNT)).result;
}

describe('canStartDrag', () => {
  it.each([
    [['onTouchesDown'], true],
    [['onTouchesDown', 'onTouchesUp'], false],
    [['onTouchesDown', 'onTouchesCancelled'], false],
    [['onTouchesDown', 'onTouchesUp', 'onTouchesDown'], true],
  ])('after %j is %s', (callbackNames, expected) => {
    const { listProps, canStartDrag } = renderTracking().current;

    for (const name of callbackNames) listProps.panGesture.handlers[name]();

    expect(canStartDrag()).toBe(expected);
  });
});

describe('windowSize', () => {
  it.each([65, 135])('reaches row 100 while it is dragged to index %i', async (index) => {
    const tracking = renderTracking();
    const { onDragStart, onIndexChange } = tracking.current.listProps;

    onDragStart({ index: 100 });
    await act(async () => onIndexChange({ index }));

    const overscanRowCount = ((tracking.current.listProps.windowSize - 1) / 2) * VISIBLE_ROW_COUNT;
    expect(overscanRowCount).toBe(40);
  });
});
