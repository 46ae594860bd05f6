import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EntryHeadline } from '../../../components/EntryHeadline';
import { EntryRow } from '../../../components/EntryRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { type Dialect, DIALECTS } from '../../../dialect/dialects';
import { getKrioluForm } from '../../../dictionary/forms';
import type { DictionaryEntry } from '../../../dictionary/types';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { colors } from '../../../theme';
import { styles } from '../styles/EntryScreen.styles';
import { FormRow } from './FormRow';

/** A longer word in the largest type does not fit beside its speaker on a small phone. */
const MAX_HERO_LENGTH = 12;

interface EntryDetailsProps {
  entry: DictionaryEntry;
  dialect: Dialect;
  otherSenses: DictionaryEntry[];
  onOpenSense: (entry: DictionaryEntry) => void;
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export function EntryDetails({ entry, dialect, otherSenses, onOpenSense }: EntryDetailsProps) {
  const { id, english, notes, variants, example } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useHasLargeFont();
  const summaryRowStyle = isStacked ? styles.stack : styles.row;
  const summaryTextStyle = isStacked ? styles.stackedText : styles.text;
  const form = getKrioluForm(entry, dialect);

  const suggestCorrection = () =>
    navigation.navigate('Message', {
      kind: 'entryCorrection',
      entryId: id,
      sourceText: english,
      targetText: form,
      dialect,
    });

  return (
    <>
      <Card variant="featured" style={styles.summary}>
        <View style={summaryRowStyle}>
          <View style={summaryTextStyle}>
            <EntryHeadline
              entry={entry}
              headword={english}
              variant={english.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
            />
          </View>
          <SpeakerButton text={english} language="en" dialect={dialect} />
        </View>
        <View style={summaryRowStyle}>
          <AppText
            variant={form.length > MAX_HERO_LENGTH ? 'heading' : 'result'}
            color={colors.accentLight}
            selectable
            style={summaryTextStyle}
          >
            {form}
          </AppText>
          <SpeakerButton text={form} language="kea" dialect={dialect} variant="solid" />
        </View>
      </Card>
      <Section title={t('dictionary.entry.forms')}>
        {DIALECTS.map((each) => (
          <FormRow key={each} entry={entry} dialect={each} isCurrent={each === dialect} />
        ))}
      </Section>
      <Section title={t('dictionary.entry.notes')}>
        <AppText color={colors.textSecondary}>{notes}</AppText>
      </Section>
      {example && (
        <Section title={t('dictionary.entry.example')}>
          <Card style={styles.row}>
            <View style={styles.text}>
              <AppText variant="row" color={colors.accentLight} selectable>
                {example.kriolu}
              </AppText>
              <AppText variant="bodySmall" color={colors.textMuted}>
                {example.english}
              </AppText>
            </View>
            <SpeakerButton text={example.kriolu} language="kea" dialect="santiago" />
          </Card>
        </Section>
      )}
      {variants.length > 0 && (
        <Section title={t('dictionary.entry.variants')}>
          <AppText color={colors.textSecondary} selectable>
            {variants.join(', ')}
          </AppText>
        </Section>
      )}
      {otherSenses.length > 0 && (
        <Section title={t('dictionary.entry.otherSenses')}>
          {otherSenses.map((sense) => (
            <EntryRow
              key={sense.id}
              entry={sense}
              language="en"
              dialect={dialect}
              hasNote
              onOpen={onOpenSense}
            />
          ))}
        </Section>
      )}
      <Button
        variant="text"
        icon="flag-outline"
        label={t('message.correction.title')}
        onPress={suggestCorrection}
      />
    </>
  );
}
