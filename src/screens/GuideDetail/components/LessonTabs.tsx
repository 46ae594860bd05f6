import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Lesson } from '../../../guides/guides';
import { useStores } from '../../../stores/StoresContext';
import { colors, guideHues, MAX_HEADER_FONT_SCALE } from '../../../theme';
import { styles } from '../styles/LessonTabs.styles';

/** The part of the previous tab that stays visible. */
const LEADING_OFFSET = 48;

interface LessonTabsProps {
  lessons: Lesson[];
  selectedId: string;
  onSelect: (lessonId: string) => void;
}

export function LessonTabs({ lessons, selectedId, onSelect }: LessonTabsProps) {
  const { t } = useTranslation();
  const { practicedLessonIds } = useStore(useStores().progress);
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[selectedId] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_OFFSET), animated });
  }, [animated, selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={t('guides.lessons')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {lessons.map(({ id, guide, title }, index) => {
        const isSelected = id === selectedId;
        const isPracticed = practicedLessonIds.includes(id);
        const hue = guideHues[guide];
        const markColor = isSelected ? colors.textOnAccent : hue.light;
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(isPracticed ? 'guides.practicedLessonLabel' : 'guides.lessonLabel', {
              number: index + 1,
              title,
            })}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [id]: layout.x }))
            }
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && { backgroundColor: hue.light }]}
          >
            {isPracticed ? (
              <Icon name="checkmark-circle" size={18} color={markColor} />
            ) : (
              <AppText variant="badge" color={markColor} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {index + 1}
              </AppText>
            )}
            <AppText
              variant="control"
              color={isSelected ? colors.textOnAccent : colors.text}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
