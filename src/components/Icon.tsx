import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { colors } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const iconFontAssets = Ionicons.font as Record<string, number>;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.accentLight }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
