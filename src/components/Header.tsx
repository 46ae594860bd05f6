import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, MAX_HEADER_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Pills and icon buttons, shown on the right. */
  children?: ReactNode;
}

function HeaderBar({ children, canWrap = false }: { children: ReactNode; canWrap?: boolean }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[styles.row, canWrap && styles.wrappingRow]}>{children}</View>
    </View>
  );
}

export function TabHeader({ title, children }: HeaderProps) {
  return (
    <HeaderBar canWrap={useHasLargeFont()}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {title}
      </AppText>
      <View style={styles.tabActions}>{children}</View>
    </HeaderBar>
  );
}

export function StackHeader({ title, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <HeaderBar>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      </View>
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      {/* The sides are equal, which centers the title, until this one would be narrower than its actions. */}
      <View
        style={[styles.side, styles.actionsSide, { minWidth: Math.max(actionsWidth, sizes.touchTarget) }]}
      >
        <View
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
          style={styles.stackActions}
        >
          {children}
        </View>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.background, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  tabActions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', minWidth: sizes.touchTarget },
  stackTitle: { flexShrink: 1 },
  actionsSide: { justifyContent: 'flex-end' },
  stackActions: { flexDirection: 'row', gap: spacing.xs },
});
