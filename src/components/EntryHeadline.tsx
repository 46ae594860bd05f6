import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DictionaryEntry } from '../dictionary/types';
import { colors, hues, spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';

const REGISTER_COLORS = { vulgar: colors.error, slang: hues.violet.light, formal: colors.info };

interface EntryHeadlineProps {
  entry: DictionaryEntry;
  headword: string;
  variant: 'row' | 'title' | 'hero';
}

/** A headword with its part of speech and register. */
export function EntryHeadline({ entry: { pos, register }, headword, variant }: EntryHeadlineProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <AppText
        variant={variant}
        role={variant === 'row' ? undefined : 'heading'}
        testID="headword"
        style={styles.headword}
      >
        {headword}
      </AppText>
      <Badge label={t(`dictionary.partsOfSpeech.${pos}`)} />
      {register && <Badge label={t(`dictionary.registers.${register}`)} color={REGISTER_COLORS[register]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs, rowGap: 2 },
  headword: { maxWidth: '100%' },
});
