import { Text, type TextProps } from 'react-native';

import { colors, typography } from '../theme';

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
    <Text {...props} style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]} />
  );
}
