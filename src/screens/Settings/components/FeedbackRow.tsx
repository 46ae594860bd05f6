import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { SettingsRow } from '../../../components/SettingsRow';
import { useStores } from '../../../stores/StoresContext';
import { colors } from '../../../theme';

export function FeedbackRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useStore(useStores().messages);
  const queuedCount = records.filter(({ isRefused }) => !isRefused).length;
  const refused = records.find(({ isRefused }) => isRefused);

  return (
    <SettingsRow
      icon="chatbubble-ellipses"
      color={colors.info}
      title={t('message.feedback.title')}
      subtitle={
        queuedCount > 0 ? t('message.queuedCount', { count: queuedCount }) : t('message.feedback.subtitle')
      }
      onPress={() => navigation.navigate('Message', { kind: 'feedback' })}
    >
      {refused && (
        <Banner
          tone="error"
          message={t('message.refused')}
          action={{
            label: t('message.review'),
            onPress: () => navigation.navigate('Message', { ...refused.subject, refusedMessage: refused }),
          }}
        />
      )}
    </SettingsRow>
  );
}
