import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/src/theme';

const MIN_COLUMN_WIDTH = 360;
const CARD_GAP = 10;

export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  return Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
}

export const cardGridStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CARD_GAP / 2, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
