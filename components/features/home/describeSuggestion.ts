import Blocks from 'lucide-react-native/icons/blocks';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';

import { formatMasteryScore } from '@/components/course/MasteryRow';
import type { Tile } from '@/components/ui/TileRow';
import { isChallenge } from '@/src/content/exercises';
import type { Suggestion } from '@/src/domain/suggestions';
import { getTestAction } from '@/src/domain/testStatus';
import { t } from '@/src/i18n/i18n';
import type { useRootNavigation } from '@/src/navigation/useRootNavigation';

export function describeSuggestion(
  suggestion: Suggestion,
  navigation: ReturnType<typeof useRootNavigation>,
): Tile {
  switch (suggestion.type) {
    case 'review':
      return {
        icon: Repeat,
        tone: 'accent',
        title: t('learn.suggestions.review'),
        detail: t('learn.suggestions.reviewDetail', { count: suggestion.dueCount }),
        onPress: () => navigation.navigate('PracticeRound', { type: 'review' }),
      };
    case 'unfinishedExercise': {
      const { exercise } = suggestion;
      return {
        icon: Pencil,
        tone: 'primary',
        title: exercise.title,
        detail: t(
          `learn.suggestions.${isChallenge(exercise) ? 'finishChallenge' : 'finishExercise'}`,
        ),
        onPress: () => navigation.navigate('Exercise', { exerciseId: exercise.id }),
      };
    }
    case 'test': {
      const { test } = suggestion.status;
      return {
        icon: ClipboardCheck,
        tone: 'warning',
        title: t(`tests.offer.${getTestAction(suggestion.status)}`, { order: test.order }),
        detail: test.title,
        onPress: () => navigation.navigate('TestAttempt', { testId: test.id }),
      };
    }
    case 'project':
      return {
        icon: Blocks,
        tone: 'primary',
        title: suggestion.project.title,
        detail: t('learn.suggestions.projectDetail'),
        onPress: () => navigation.navigate('ProjectDetail', { projectId: suggestion.project.id }),
      };
    case 'weakTopic': {
      const { lesson, mastery } = suggestion;
      return {
        icon: Target,
        tone: 'streak',
        title: lesson.title,
        detail: t('learn.suggestions.weakTopicDetail', { score: formatMasteryScore(mastery) }),
        onPress: () =>
          navigation.navigate('PracticeRound', { type: 'lessons', lessonIds: [lesson.id] }),
      };
    }
    case 'challenge':
      return {
        icon: Puzzle,
        tone: 'info',
        title: suggestion.challenge.title,
        detail: t('learn.suggestions.challengeDetail', {
          minutes: suggestion.challenge.estMinutes,
        }),
        onPress: () => navigation.navigate('Exercise', { exerciseId: suggestion.challenge.id }),
      };
    case 'mixedRound':
      return {
        icon: Repeat,
        tone: 'accent',
        title: t('practice.review.mixedRound'),
        detail: t('learn.suggestions.mixedRoundDetail'),
        onPress: () => navigation.navigate('PracticeRound', { type: 'mixed' }),
      };
  }
}
