import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { countCodePoints, MAX_TEXT_LENGTH } from '../../../text/characterLimit';
import { colors } from '../../../theme';
import { styles } from '../styles/InputCard.styles';

const WARNING_LENGTH = 0.9 * MAX_TEXT_LENGTH;

export function CharacterCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const counts = { length: countCodePoints(text), limit: MAX_TEXT_LENGTH };
  useAnnouncement(counts.length === MAX_TEXT_LENGTH ? t('translate.limitReached') : undefined);
  return (
    <AppText
      variant="caption"
      aria-label={t('translate.counterLabel', counts)}
      color={counts.length >= WARNING_LENGTH ? colors.warning : colors.textMuted}
      style={styles.counter}
    >
      {t('translate.counter', counts)}
    </AppText>
  );
}
