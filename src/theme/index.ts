export { colors, type ColorName } from './colors';
export { fontAssets, fonts } from './fonts';
export { durationsMs, fadeIn, maxFontScales, opacities, radii, sizes, spacing } from './metrics';
export { typography, type TextVariant } from './typography';
