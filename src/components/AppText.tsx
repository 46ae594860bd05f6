import { Text, type TextProps } from 'react-native';

import { colors, MAX_SCALED_FONT_SIZE, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      {...props}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
