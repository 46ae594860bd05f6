import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Translation } from '../../../stores/translationStore';

export function SuggestCorrectionButton({ translation }: { translation: Translation }) {
  const { sourceText, targetText, dialect } = translation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon="flag-outline"
      label={t('message.correction.title')}
      onPress={() =>
        navigation.navigate('Message', { kind: 'translationCorrection', sourceText, targetText, dialect })
      }
    />
  );
}
