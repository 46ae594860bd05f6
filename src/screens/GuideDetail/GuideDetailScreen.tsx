import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DialectChip } from '../../components/DialectChip';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionLabel } from '../../components/SectionLabel';
import { findStartLesson, getLesson, listLessons, listPhrases } from '../../guides/guides';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RootScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { LessonIntroduction } from './components/LessonIntroduction';
import { LessonTabs } from './components/LessonTabs';
import { PhraseRow } from './components/PhraseRow';
import { styles } from './styles/GuideDetailScreen.styles';

export function GuideDetailScreen({ navigation, route: { params } }: RootScreenProps<'GuideDetail'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const currentDialect = useStore(stores.dialect, (state) => state.current);
  const [savedDialect, setSavedDialect] = useState(
    params.dialect === currentDialect ? undefined : params.dialect,
  );
  const [lessonId, setLessonId] = useState(
    () =>
      params.lessonId ?? findStartLesson(params.guideId, stores.progress.getState().practicedLessonIds).id,
  );
  const dialect = savedDialect ?? currentDialect;
  const lessons = listLessons(params.guideId);
  const lesson = getLesson(lessonId);
  const lessonIndex = lessons.indexOf(lesson);
  const nextLesson = lessons[lessonIndex + 1];
  const phrases = listPhrases(lessonId);
  useAnnouncement(lesson.title);

  return (
    <Screen header={<StackHeader title={t(`guides.${params.guideId}.name`)} />}>
      <LessonTabs lessons={lessons} selectedId={lessonId} onSelect={setLessonId} />
      <ScreenScrollView key={lessonId}>
        {savedDialect && (
          <Banner
            tone="info"
            message={t('guides.savedDialect', { dialect: t(`dialect.names.${savedDialect}`) })}
            action={{
              label: t('guides.showDialect', { dialect: t(`dialect.names.${currentDialect}`) }),
              onPress: () => setSavedDialect(undefined),
            }}
          />
        )}
        <LessonIntroduction lesson={lesson} lessonNumber={lessonIndex + 1} lessonCount={lessons.length} />
        <Button
          icon="albums"
          label={t('guides.practice')}
          onPress={() => navigation.navigate('Practice', { source: 'lesson', lessonId, dialect })}
        />
        <View style={styles.phrases}>
          <View style={styles.phrasesHeader}>
            <SectionLabel>{t('guides.phrases', { count: phrases.length })}</SectionLabel>
            {!savedDialect && <DialectChip />}
          </View>
          {phrases.map((phrase) => (
            <PhraseRow key={phrase.id} phrase={phrase} dialect={dialect} />
          ))}
        </View>
        {nextLesson && (
          <Button
            variant="secondary"
            trailingIcon="arrow-forward"
            label={t('guides.nextLesson', { title: nextLesson.title })}
            onPress={() => setLessonId(nextLesson.id)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
