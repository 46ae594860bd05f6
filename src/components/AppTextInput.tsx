import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { colors, fonts, typography } from '../theme';

/** A text input in the app's colors, without a frame. The view around it draws the border. */
export function AppTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInputInstance> }) {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
