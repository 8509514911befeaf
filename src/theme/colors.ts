export const colors = {
  canvas: '#000000',
  screen: '#0a0a0a',
  sheet: '#121212',
  card: '#1a1a1a',
  cardRaised: '#252525',
  control: '#2a2a2a',
  track: '#3a3a3a',
  divider: '#2a2a2a',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  pressedOverlay: 'rgba(255, 255, 255, 0.07)',
  transparent: 'transparent',

  // Every text colour but `textDisabled` has a contrast of at least 4.5:1 on `control`.
  text: '#ffffff',
  textBody: '#cccccc',
  textSecondary: '#9999aa',
  textDisabled: '#666677',

  accent: '#ff6600',
  accentPressed: '#cc5500',
  accentTint: 'rgba(255, 102, 0, 0.12)',
  accentHighlight: 'rgba(255, 102, 0, 0.38)',
  onAccent: '#000000',

  success: '#22c55e',
  warning: '#ffaa00',
  warningSurface: '#3a2a00',
  warningBorder: '#665500',
  error: '#ff6b6b',
  errorSurface: '#3a1414',
  errorBorder: '#6b2424',
  lightOff: '#555555',

  staffInk: '#ffffff',
  staffLine: '#62626e',
  paper: '#ffffff',

  padEmpty: '#171717',
  padEmptyOnBeat: '#252525',
  padNormal: '#ff6600',
  padAccent: '#ffcc00',
  padGhost: '#55402f',
  padGhostGlyph: '#ffd9b8',
  padFlam: '#00d4ff',
  padRim: '#b99aff',
  padRoll: '#4ade80',
  padBell: '#ff8fc7',
  playingColumn: 'rgba(255, 255, 255, 0.18)',
} as const;

export type ColorName = keyof typeof colors;
