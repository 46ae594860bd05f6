import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { GuideAvatar } from '../../../components/GuideAvatar/GuideAvatar';
import { Touchable } from '../../../components/Touchable';
import { type GuideId, listLessons } from '../../../guides/guides';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { useStores } from '../../../stores/StoresContext';
import { applyOpacity, colors, guideHues } from '../../../theme';
import { styles } from '../styles/GuidesScreen.styles';

export function GuideCard({ guideId }: { guideId: GuideId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeFont = useHasLargeFont();
  const { practicedLessonIds } = useStore(useStores().progress);
  const lessons = listLessons(guideId);
  const practicedCount = lessons.filter(({ id }) => practicedLessonIds.includes(id)).length;
  const hue = guideHues[guideId];
  const name = t(`guides.${guideId}.name`);
  const topic = t(`guides.${guideId}.topic`);
  const progressLabel = practicedCount
    ? t('guides.practicedCount', { practiced: practicedCount, total: lessons.length })
    : t('guides.lessonCount', { count: lessons.length });

  return (
    <Touchable
      feedback="row"
      aria-label={`${name}, ${topic}, ${progressLabel}`}
      onPress={() => navigation.navigate('GuideDetail', { guideId })}
      style={[
        styles.card,
        hasLargeFont && styles.fullWidthCard,
        { borderColor: applyOpacity(hue.base, 0.35) },
      ]}
    >
      <LinearGradient
        colors={[applyOpacity(hue.base, 0.16), applyOpacity(hue.base, 0.02)]}
        style={styles.tint}
      />
      <GuideAvatar guideId={guideId} size={92} />
      <AppText variant="heading" isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.topic}>
        {topic}
      </AppText>
      <AppText variant="badge" color={hue.light} isCentered>
        {progressLabel}
      </AppText>
    </Touchable>
  );
}
