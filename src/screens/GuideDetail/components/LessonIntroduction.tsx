import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { GuideAvatar } from '../../../components/GuideAvatar/GuideAvatar';
import type { Lesson } from '../../../guides/guides';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { applyOpacity, colors, guideHues } from '../../../theme';
import { styles } from '../styles/GuideDetailScreen.styles';

interface LessonIntroductionProps {
  lesson: Lesson;
  lessonNumber: number;
  lessonCount: number;
}

export function LessonIntroduction({ lesson, lessonNumber, lessonCount }: LessonIntroductionProps) {
  const { t } = useTranslation();
  const hasLargeFont = useHasLargeFont();
  const hue = guideHues[lesson.guide];
  const tintStyle = {
    backgroundColor: applyOpacity(hue.base, 0.08),
    borderColor: applyOpacity(hue.base, 0.35),
  };
  return (
    <Card style={[styles.introduction, tintStyle]}>
      <View style={[styles.introductionHeader, !hasLargeFont && styles.introductionRow]}>
        <GuideAvatar guideId={lesson.guide} size={68} />
        <View style={styles.titles}>
          <AppText variant="label" color={hue.light}>
            {t('guides.lessonPosition', { number: lessonNumber, total: lessonCount })}
          </AppText>
          <AppText role="heading" variant="title">
            {lesson.title}
          </AppText>
        </View>
      </View>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {lesson.introduction}
      </AppText>
    </Card>
  );
}
