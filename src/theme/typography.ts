import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 20 },
  heading: { fontFamily: fonts.semibold, fontSize: 16 },
  setting: { fontFamily: fonts.medium, fontSize: 15 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  description: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 13 },
  badge: { fontFamily: fonts.semibold, fontSize: 11 },
  band: { fontFamily: fonts.bold, fontSize: 13, letterSpacing: 1, textTransform: 'uppercase' },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  smallLabel: {
    fontFamily: fonts.semibold,
    fontSize: 9.5,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  value: { fontFamily: fonts.monoBold, fontSize: 14 },
  metadata: { fontFamily: fonts.mono, fontSize: 12 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
