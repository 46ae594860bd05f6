import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../stores/StoresContext';
import { colors, dialectHues, fonts, MAX_HEADER_FONT_SCALE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_WINDOW_WIDTH_FOR_ICON = 360;

/** Shows the current dialect and how it was chosen, and opens the picker. */
export function DialectChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { current, source } = useStore(useStores().dialect);
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  const name = t(`dialect.names.${current}`);
  const sourceLabel = t(`dialect.sources.${source}`);

  const openPicker = () => {
    Keyboard.dismiss();
    navigation.navigate('DialectPicker');
  };

  return (
    <Touchable
      aria-label={`${name} ${sourceLabel}`}
      accessibilityHint={t('dialect.chipHint')}
      onPress={openPicker}
      style={styles.chip}
    >
      {hasIcon && <Icon name="location" size={14} color={dialectHues[current].light} />}
      <AppText variant="control" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.name}>
        {name}{' '}
        <AppText
          variant="badge"
          color={colors.textMuted}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.source}
        >
          {sourceLabel}
        </AppText>
      </AppText>
      <Icon name="chevron-down" size={13} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceNeutral,
  },
  name: { flexShrink: 1, fontSize: 13, lineHeight: 16 },
  source: { fontFamily: fonts.regular },
});
