import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../../components/IconButton';

export function HistoryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openHistory = () => {
    Keyboard.dismiss();
    navigation.navigate('History');
  };
  return <IconButton icon="time-outline" label={t('history.title')} onPress={openHistory} />;
}
