import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { Overlay, OverlayHost } from '../OverlayHost';

function renderOverlay() {
  const onClose = jest.fn();
  render(
    <OverlayHost>
      <Text>Screen</Text>
      <Overlay isOpen onClose={onClose}>
        <Text>Sheet</Text>
      </Overlay>
    </OverlayHost>,
  );
  return onClose;
}

it('hides the screen behind an overlay from screen readers', () => {
  renderOverlay();
  expect(screen.getAllByText(/Screen|Sheet/)).toEqual([screen.getByText('Sheet')]);
});

if (Platform.OS === 'android') {
  it('closes an overlay on the back button', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = renderOverlay();
    const [, pressBack] = addListener.mock.lastCall;

    act(() => void pressBack());

    expect(onClose).toHaveBeenCalledTimes(1);
  });
} else {
  it("closes an overlay on VoiceOver's escape gesture", () => {
    const onClose = renderOverlay();

    fireEvent(screen.getByText('Sheet'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
