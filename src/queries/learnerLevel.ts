import { getLevelEvidence } from '@/src/database/repositories/levelEvidence';
import { getLearnerLevel, type LearnerLevel, type LevelEvidence } from '@/src/domain/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

import { useStartupQuery, type DatabaseQuery } from './databaseQuery';
import { useCourseProgress } from './lessonProgress';

export const levelEvidenceQuery: DatabaseQuery<LevelEvidence> = {
  key: ['levelEvidence'],
  read: getLevelEvidence,
};

export function useLearnerLevel(): LearnerLevel {
  const catalog = useCatalog();
  const progress = useCourseProgress();
  const evidence = useStartupQuery(levelEvidenceQuery);
  return getLearnerLevel(catalog, progress, evidence);
}
