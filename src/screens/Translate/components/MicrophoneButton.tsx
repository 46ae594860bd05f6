import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import type { Language } from '../../../text/languages';

export function MicrophoneButton({ language }: { language: Language }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openCapture = () => {
    Keyboard.dismiss();
    navigation.navigate('VoiceCapture');
  };

  return <IconButton icon="mic" label={t(`voice.open.${language}`)} haptic="action" onPress={openCapture} />;
}
