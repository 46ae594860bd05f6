import { StyleSheet, View } from 'react-native';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, createGlow, fonts, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
}: SegmentsProps<Value>) {
  const isStacked = useHasLargeFont() && options.some(({ caption }) => caption);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isStacked && styles.stackedGroup]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.caption ? `${option.label}, ${option.caption}` : option.label}
            disabled={disabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, !isStacked && styles.rowSegment, isSelected && styles.selected]}
          >
            <AppText
              variant={option.caption ? 'row' : 'control'}
              color={isSelected ? colors.textOnAccent : colors.text}
              isCentered
            >
              {option.label}
            </AppText>
            {option.caption && (
              <AppText
                variant="tab"
                color={isSelected ? colors.textOnAccent : colors.textSecondary}
                isCentered
                style={!isSelected && styles.caption}
              >
                {option.caption}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceNeutral,
  },
  stackedGroup: { flexDirection: 'column' },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  rowSegment: { flexGrow: 1, flexBasis: 0 },
  selected: { backgroundColor: colors.accent, ...createGlow('button') },
  caption: { fontFamily: fonts.regular },
});
