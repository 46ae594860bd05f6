import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Dialect } from '../../../dialect/dialects';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import type { Translation } from '../../../stores/translationStore';
import { colors } from '../../../theme';
import { styles } from '../styles/WordByWord.styles';

function GlossRow({ gloss, dialect }: { gloss: Translation['glosses'][number]; dialect: Dialect }) {
  const { sourceText, targetText, entryId } = gloss;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useHasLargeFont();
  const textStyle = !isStacked && styles.text;
  const rowProps = { 'aria-label': `${sourceText}: ${targetText}`, style: [styles.row, styles.gloss] };
  const content = (
    <>
      <View style={[styles.text, !isStacked && styles.columns]}>
        <AppText style={textStyle}>{sourceText}</AppText>
        <AppText variant="row" color={colors.accentLight} style={textStyle}>
          {targetText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color={entryId ? colors.textMuted : colors.transparent} />
    </>
  );

  return entryId ? (
    <Touchable
      {...rowProps}
      feedback="row"
      accessibilityHint={t('dictionary.openEntryHint')}
      onPress={() => navigation.navigate('Entry', { entryId, dialect })}
    >
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible>
      {content}
    </View>
  );
}

/** Lists each word or phrase of the source beside its translation. */
export function WordByWord({ translation: { glosses, dialect } }: { translation: Translation }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (glosses.length === 0) return null;

  const title = t('dictionary.sections.words');
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        feedback="row"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Icon name="list" />
        <AppText variant="row" style={styles.text}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.textMuted} />
      </Touchable>
      {isExpanded && glosses.map((gloss, index) => <GlossRow key={index} gloss={gloss} dialect={dialect} />)}
    </Card>
  );
}
