import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { countCodePoints } from '../text/characterLimit';
import { colors, createGlow, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface TextAreaProps extends Omit<ComponentProps<typeof AppTextInput>, 'maxLength'> {
  label: string;
  value: string;
  /** In code points. Longer text is not cut: the field shows an error. */
  limit: number;
}

export function isSubmittable(text: string, limit: number): boolean {
  return text.trim() !== '' && countCodePoints(text) <= limit;
}

/** A labelled multi-line field with a character counter. */
export function TextArea({ label, limit, style, ...props }: TextAreaProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const counts = { length: countCodePoints(props.value), limit };
  const errorMessage = counts.length > limit ? t('message.tooLong', { limit }) : undefined;
  useAnnouncement(errorMessage);

  return (
    <Card style={[styles.card, isFocused && styles.focusedCard, errorMessage && styles.invalidCard]}>
      <SectionLabel>{label}</SectionLabel>
      <AppTextInput
        {...props}
        aria-label={label}
        multiline
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
      />
      <View>
        <AppText
          variant="caption"
          aria-label={t('translate.counterLabel', counts)}
          color={errorMessage ? colors.error : colors.textMuted}
        >
          {t('translate.counter', counts)}
        </AppText>
        {errorMessage && (
          <AppText variant="caption" color={colors.error}>
            {errorMessage}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderColor: colors.borderInput },
  focusedCard: { borderColor: colors.accentLight, ...createGlow('card') },
  invalidCard: { borderColor: colors.error },
  input: {
    ...typography.body,
    minHeight: 4 * typography.body.lineHeight,
    maxHeight: 8 * typography.body.lineHeight,
  },
});
