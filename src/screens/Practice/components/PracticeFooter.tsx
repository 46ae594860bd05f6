import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { spacing } from '../../../theme';
import { styles } from '../styles/PracticeScreen.styles';

/** Keeps the buttons in reach, however long the card is. */
export function PracticeFooter({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const flexDirection = useHasLargeFont() ? 'column' : 'row';
  return <View style={[styles.footer, { flexDirection, paddingBottom }]}>{children}</View>;
}
