import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { colors, radii, spacing } from '../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends ComponentProps<typeof AppTextInput> {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const hasLargeFont = useHasLargeFont();
  return (
    <View style={styles.field}>
      {!hasLargeFont && <Icon name="search" color={colors.textMuted} />}
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50 },
});
