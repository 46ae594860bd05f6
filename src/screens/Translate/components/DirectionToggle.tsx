import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../stores/StoresContext';
import { getOtherLanguage } from '../../../text/languages';
import { colors, MAX_HEADER_FONT_SCALE } from '../../../theme';
import { styles } from '../styles/DirectionToggle.styles';

export function DirectionToggle() {
  const { t } = useTranslation();
  const { translation } = useStores();
  const sourceLang = useStore(translation, (state) => state.sourceLang);
  const source = t(`common.languages.${sourceLang}`);
  const target = t(`common.languages.${getOtherLanguage(sourceLang)}`);
  const textProps = {
    variant: 'row',
    isCentered: true,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
    style: styles.language,
  } as const;

  return (
    <Touchable
      aria-label={t('translate.swap')}
      accessibilityHint={t('translate.swapHint', { source, target })}
      feedback="row"
      onPress={translation.swapDirection}
      style={styles.toggle}
    >
      <AppText {...textProps}>{source}</AppText>
      <View style={styles.swapIcon}>
        <Icon name="swap-horizontal" size={22} color={colors.textOnAccent} />
      </View>
      <AppText {...textProps}>{target}</AppText>
    </Touchable>
  );
}
