import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { DialectChip } from '../../components/DialectChip';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStores } from '../../stores/StoresContext';
import { AddresseeControl } from './components/AddresseeControl';
import { DirectionOffer } from './components/DirectionOffer';
import { DirectionToggle } from './components/DirectionToggle';
import { ExamplePhrases } from './components/ExamplePhrases';
import { HistoryButton } from './components/HistoryButton';
import { InputCard } from './components/InputCard';
import { OfflineBanner } from './components/OfflineBanner';
import { OfflinePhrases } from './components/OfflinePhrases';
import { SuggestCorrectionButton } from './components/SuggestCorrectionButton';
import { TranslationOutput } from './components/TranslationOutput';
import { WordByWord } from './components/WordByWord';
import { WordNotices } from './components/WordNotices';
import { useOutputScroll } from './hooks/useOutputScroll';
import { useOutcomeHaptics } from './hooks/useOutcomeHaptics';

export function TranslateScreen() {
  const { t } = useTranslation();
  const { translation } = useStores();
  const current = useStore(translation, (state) => state.current);
  const isInputBlank = useStore(translation, (state) => state.inputText.trim() === '');
  const isOnline = useIsOnline();
  const outputKey = `${current?.id}-${current?.status}`;
  const { scrollViewRef, onViewportLayout, onOutputLayout } = useOutputScroll(outputKey);
  useOutcomeHaptics();

  const submitInput = () => {
    Keyboard.dismiss();
    translation.translate();
  };

  return (
    <Screen
      header={
        <TabHeader title={t('common.appName')}>
          <DialectChip />
          <HistoryButton />
        </TabHeader>
      }
    >
      <ScreenScrollView ref={scrollViewRef} onLayout={onViewportLayout}>
        <DirectionToggle />
        <InputCard />
        <DirectionOffer />
        <Button
          label={t('translate.submit')}
          trailingIcon="arrow-forward"
          disabled={isInputBlank || !isOnline}
          isBusy={current?.status === 'pending'}
          onPress={submitInput}
        />
        {!isOnline && <OfflineBanner />}
        {current && (
          <View key={outputKey} onLayout={onOutputLayout}>
            <TranslationOutput translation={current} onRetry={submitInput} />
          </View>
        )}
        {current?.hasAddressee && <AddresseeControl dialect={current.dialect} />}
        {current?.status === 'done' && <WordNotices translation={current} />}
        {current && <WordByWord translation={current} />}
        {current?.status === 'done' && <SuggestCorrectionButton translation={current} />}
        {(current?.status === 'failed' || !isOnline) && <OfflinePhrases />}
        {!current && isInputBlank && isOnline && <ExamplePhrases />}
      </ScreenScrollView>
    </Screen>
  );
}
