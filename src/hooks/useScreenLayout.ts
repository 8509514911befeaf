import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIZE = 600;

interface ScreenLayout {
  isLandscape: boolean;
  isTablet: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isTablet: Math.min(width, height) >= MIN_TABLET_SIZE };
}
