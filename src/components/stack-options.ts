export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a rightward drag anywhere goes back by default, also one that paints the grid.
  fullScreenGestureEnabled: false,
};
