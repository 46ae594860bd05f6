import { colors } from '../theme';
import { AppText } from './AppText';

export function SectionLabel({ children, color = colors.textMuted }: { children: string; color?: string }) {
  return (
    <AppText role="heading" variant="label" color={color}>
      {children}
    </AppText>
  );
}
