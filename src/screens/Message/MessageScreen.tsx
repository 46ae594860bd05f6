import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { isSubmittable, TextArea } from '../../components/TextArea';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';
import { createMessage, MESSAGE_LIMITS } from '../../stores/messageStore';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme';
import { SubjectCard } from './components/SubjectCard';

export function MessageScreen({ route }: RootScreenProps<'Message'>) {
  const { refusedMessage, ...subject } = route.params;
  const { t } = useTranslation();
  const { messages, toast } = useStores();
  const isOnline = useIsOnline();
  const [text, setText] = useState(refusedMessage?.text ?? '');
  const removeRefusedMessage = () => refusedMessage && messages.remove(refusedMessage.id);
  const { dialog, submitAndLeave } = useDiscardConfirmation(
    text.trim() !== '' || refusedMessage !== undefined,
    removeRefusedMessage,
  );
  const topic = subject.kind === 'feedback' ? 'feedback' : 'correction';

  const queueMessage = () => {
    messages.put(createMessage(subject, text));
    removeRefusedMessage();
    toast.show({ message: t(isOnline ? 'message.sent' : 'message.queued'), tone: 'success' });
  };

  return (
    <Screen header={<StackHeader title={t(`message.${topic}.title`)} />}>
      <ScreenScrollView>
        {subject.kind === 'feedback' ? (
          <AppText color={colors.textSecondary}>{t('message.feedback.introduction')}</AppText>
        ) : (
          <SubjectCard subject={subject} />
        )}
        <TextArea
          label={t(`message.${topic}.label`)}
          placeholder={t(`message.${topic}.placeholder`)}
          limit={MESSAGE_LIMITS.text}
          autoFocus
          // A correction is mostly Kriolu, which autocorrect would turn into another language.
          autoCorrect={topic === 'feedback'}
          value={text}
          onChangeText={setText}
        />
        <Button
          label={t('message.send')}
          icon="paper-plane"
          disabled={!isSubmittable(text, MESSAGE_LIMITS.text)}
          onPress={() => submitAndLeave(queueMessage)}
        />
        {!isOnline && <Banner tone="info" icon="cloud-offline" message={t('message.offline')} />}
        <AppText variant="caption" color={colors.textMuted} isCentered>
          {t(`message.${topic}.privacy`)}
        </AppText>
      </ScreenScrollView>
      {dialog}
    </Screen>
  );
}
