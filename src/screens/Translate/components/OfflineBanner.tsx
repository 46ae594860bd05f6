import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components/Banner';
import { useStores } from '../../../stores/StoresContext';

export function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { translation } = useStores();

  const searchInput = () => {
    const { inputText, sourceLang } = translation.getState();
    // The search field has one line.
    const params = { query: inputText.trim().replace(/\s+/g, ' '), language: sourceLang };
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Dictionary', params });
  };

  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={t('translate.offline')}
      action={{ label: t('dictionary.open'), onPress: searchInput }}
    />
  );
}
