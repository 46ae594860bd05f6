import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DialectBadge } from '../../../components/DialectBadge';
import { SpeakerButton } from '../../../components/SpeakerButton';
import type { Dialect } from '../../../dialect/dialects';
import { getKrioluForm } from '../../../dictionary/forms';
import type { DictionaryEntry } from '../../../dictionary/types';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { colors } from '../../../theme';
import { styles } from '../styles/EntryScreen.styles';

interface FormRowProps {
  entry: DictionaryEntry;
  dialect: Dialect;
  isCurrent: boolean;
}

/** One dialect's form, with its pronunciation and the evidence for it. */
export function FormRow({ entry, dialect, isCurrent }: FormRowProps) {
  const { t } = useTranslation();
  const hasLargeFont = useHasLargeFont();
  const form = getKrioluForm(entry, dialect);
  const dialectName = t(`dialect.names.${dialect}`);
  const provenance = entry.provenance[dialect];
  const evidence = t(
    provenance ? `dictionary.entry.provenance.${provenance}` : 'dictionary.entry.sameAsSantiago',
  );
  const captionColor = isCurrent ? colors.textSecondary : colors.textMuted;

  return (
    <Card variant="neutral" style={[styles.row, styles.form, isCurrent && styles.currentForm]}>
      {!hasLargeFont && (
        <View aria-hidden>
          <DialectBadge dialect={dialect} size="large" />
        </View>
      )}
      {/* The label leaves out the IPA, which a screen reader would spell symbol by symbol. */}
      <View accessible aria-label={`${dialectName}: ${form}. ${evidence}`} style={styles.text}>
        <AppText variant="badge" color={captionColor}>
          {dialectName}
        </AppText>
        <View style={styles.pronunciation}>
          <AppText variant="heading" style={styles.wrappingText}>
            {form}
          </AppText>
          <AppText variant="bodySmall" color={captionColor} style={styles.wrappingText}>
            /{entry.ipa[dialect]}/
          </AppText>
        </View>
        <AppText variant="caption" color={captionColor}>
          {evidence}
        </AppText>
      </View>
      <SpeakerButton
        text={form}
        language="kea"
        dialect={dialect}
        label={t('dictionary.entry.listenToForm', { form, dialect: dialectName })}
      />
    </Card>
  );
}
