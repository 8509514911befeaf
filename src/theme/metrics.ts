export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 4, segment: 6, chip: 8, row: 10, card: 12, sheet: 20 } as const;

export const sizes = {
  touchTarget: 44,
  header: 52,
  icon: 22,
  smallIcon: 18,
  /** Sheets and single-column screens stay this narrow on tablets. */
  maxContentWidth: 560,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = { fade: 150, sheet: 220 } as const;

/** Limits on the system font size. `bar` is for headers and other rows that cannot wrap. */
export const maxFontScales = { text: 2, bar: 1.3 } as const;

/** A style for Reanimated views. Unlike an entering animation, it lets a child take focus at once. */
export const fadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.fade,
};
