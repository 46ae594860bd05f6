import type { Dialect } from '../dialect/dialects';

export const GUIDE_IDS = ['tereza', 'maria', 'manny', 'antonio'] as const;

export type GuideId = (typeof GUIDE_IDS)[number];

/** One row of assets/data/guides.json. `section` is the id of its lesson. */
export interface GuidePhrase {
  id: string;
  guide: GuideId;
  section: string;
  english: string;
  kriolu: Record<Dialect, string>;
  note: string | null;
}

/** One row of assets/data/lessons.json. */
export interface Lesson {
  id: string;
  guide: GuideId;
  title: string;
  introduction: string;
}

// The data is required on first use, because a static import would be evaluated at launch.
export function loadPhrases(): GuidePhrase[] {
  return require('../../assets/data/guides.json') as GuidePhrase[];
}

function loadLessons(): Lesson[] {
  return require('../../assets/data/lessons.json') as Lesson[];
}

export function listLessons(guideId: GuideId): Lesson[] {
  return loadLessons().filter((lesson) => lesson.guide === guideId);
}

export function listPhrases(lessonId: string): GuidePhrase[] {
  return loadPhrases().filter((phrase) => phrase.section === lessonId);
}

export function getLesson(lessonId: string): Lesson {
  const lesson = loadLessons().find(({ id }) => id === lessonId);
  if (!lesson) throw new Error(`No lesson has the id "${lessonId}".`);
  return lesson;
}

/** Returns the guide's first lesson that is not yet practiced, or its first lesson if all are. */
export function findStartLesson(guideId: GuideId, practicedLessonIds: readonly string[]): Lesson {
  const lessons = listLessons(guideId);
  const lesson = lessons.find(({ id }) => !practicedLessonIds.includes(id)) ?? lessons[0];
  if (!lesson) throw new Error(`Guide "${guideId}" has no lessons.`);
  return lesson;
}
