import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import type { MessageSubject } from '../../../stores/messageStore';
import { colors } from '../../../theme';
import { styles } from '../styles/SubjectCard.styles';

const MAX_LINE_COUNT = 4;

/** The entry or translation that a correction is about. */
export function SubjectCard({ subject }: { subject: Exclude<MessageSubject, { kind: 'feedback' }> }) {
  const { t } = useTranslation();
  return (
    <Card variant="tinted" style={styles.card}>
      <SectionLabel>
        {t(`message.subjects.${subject.kind}`, { dialect: t(`dialect.names.${subject.dialect}`) })}
      </SectionLabel>
      <AppText numberOfLines={MAX_LINE_COUNT}>{subject.sourceText}</AppText>
      <AppText variant="heading" color={colors.accentLight} selectable numberOfLines={MAX_LINE_COUNT}>
        {subject.targetText}
      </AppText>
    </Card>
  );
}
