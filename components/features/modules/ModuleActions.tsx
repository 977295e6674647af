import type { LucideIcon } from 'lucide-react-native';
import BookBookmark from 'lucide-react-native/icons/book-bookmark';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { countSolvedChallenges } from '@/src/domain/challenges';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { TONES, type Tone } from '@/src/theme/tones';
import { useFontScale } from '@/src/theme/useFontScale';

/** Three buttons of this width fit a module's card at 320 pt. */
const MIN_BUTTON_WIDTH = 80;

interface ActionButtonProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  accessibleName?: string;
  onPress: () => void;
}

function ActionButton({
  icon,
  tone,
  label,
  accessibleName,
  onPress,
}: ActionButtonProps): ReactNode {
  const fontScale = useFontScale();
  const color = TONES[tone].foreground;
  return (
    <TintedView
      tone={tone}
      className="grow rounded-panel"
      style={{ flexBasis: MIN_BUTTON_WIDTH * fontScale }}
    >
      <PressableScale
        aria-label={accessibleName ?? label}
        className="grow py-2.5"
        pressedScale={0.9}
        onPress={onPress}
      >
        <View className="items-center gap-0.5">
          <Icon icon={icon} color={color} size={20} />
          <Text variant="badge" color={color} className="text-center">
            {label}
          </Text>
        </View>
      </PressableScale>
    </TintedView>
  );
}

export function ModuleActions({ moduleId }: { moduleId: string }): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const solvedIds = useSolvedExerciseIds();
  const counts = countSolvedChallenges(catalog.getModuleChallenges(moduleId), solvedIds);
  const lessonIds = catalog.getModuleLessons(moduleId).map(({ id }) => id);
  return (
    <View className="-mx-1.5 mt-2 flex-row flex-wrap gap-1.5">
      <ActionButton
        icon={Repeat}
        tone="accent"
        label={t('learn.modules.practise')}
        onPress={() => navigation.navigate('PracticeRound', { type: 'lessons', lessonIds })}
      />
      <ActionButton
        icon={Puzzle}
        tone="info"
        label={t('learn.modules.solvedCount', { count: counts.solvedCount, total: counts.total })}
        accessibleName={t('learn.modules.challengesLabel', counts)}
        onPress={() => navigation.navigate('Challenges', { moduleId })}
      />
      <ActionButton
        icon={BookBookmark}
        tone="warning"
        label={t('learn.modules.cheatSheet')}
        onPress={() => navigation.navigate('CheatSheet', { moduleId })}
      />
    </View>
  );
}
