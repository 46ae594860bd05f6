import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dialect } from '../dialect/dialects';
import { getHeadword, listOwnDialects } from '../dictionary/forms';
import type { DictionaryEntry } from '../dictionary/types';
import { useHasLargeFont } from '../hooks/useHasLargeFont';
import { getOtherLanguage, type Language } from '../text/languages';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { DialectBadge } from './DialectBadge';
import { EntryHeadline } from './EntryHeadline';
import { Icon } from './Icon';

interface EntryRowProps {
  entry: DictionaryEntry;
  /** The language of the headword. */
  language: Language;
  dialect: Dialect;
  /** Why the entry is listed, when its headword does not show it. */
  matchCaption?: string;
  /** Shows the start of the note, which tells senses apart. */
  hasNote?: boolean;
  onOpen: (entry: DictionaryEntry, language: Language) => void;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { entry, language, dialect, matchCaption, hasNote = false, onOpen } = props;
  const { t } = useTranslation();
  const hasLargeFont = useHasLargeFont();
  const headword = getHeadword(entry, language, dialect);
  const translation = getHeadword(entry, getOtherLanguage(language), dialect);
  const labelParts = [
    headword,
    t(`dictionary.partsOfSpeech.${entry.pos}`),
    entry.register && t(`dictionary.registers.${entry.register}`),
    translation,
    matchCaption,
  ];

  return (
    <Card
      variant="tinted"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={entry.notes}
      onPress={() => onOpen(entry, language)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <EntryHeadline entry={entry} headword={headword} variant="row" />
          <AppText variant="row" color={colors.accentLight}>
            {translation}
          </AppText>
        </View>
        <View style={[styles.marks, hasLargeFont && styles.stackedMarks]}>
          {listOwnDialects(entry).map((each) => (
            <DialectBadge key={each} dialect={each} />
          ))}
        </View>
        <Icon name="chevron-forward" size={16} color={colors.textMuted} />
      </View>
      {matchCaption && (
        <AppText variant="control" color={colors.textSecondary}>
          {matchCaption}
        </AppText>
      )}
      {hasNote && (
        <AppText variant="caption" color={colors.textMuted} numberOfLines={2}>
          {entry.notes}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, gap: 2 },
  marks: { flexDirection: 'row', gap: spacing.xxs },
  stackedMarks: { flexDirection: 'column' },
});
