import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, maxFontScales, typography, type ColorName, type TextVariant } from '@/src/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.text}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
