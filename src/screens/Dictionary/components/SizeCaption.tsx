import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../theme';
import { styles } from '../styles/DictionaryScreen.styles';

export function SizeCaption({ entryCount }: { entryCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.size}>
      <Icon name="cloud-offline-outline" size={16} color={colors.textSecondary} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.sizeText}>
        {t('dictionary.size', { size: entryCount.toLocaleString('en') })}
      </AppText>
    </View>
  );
}
