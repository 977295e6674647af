import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import type { DayResult } from '@/src/domain/dailyHistory';
import type { Tone } from '@/src/theme/tones';

export const RESULT_APPEARANCES: Record<DayResult, { icon: LucideIcon; tone: Tone }> = {
  correct: { icon: Check, tone: 'primary' },
  incorrect: { icon: X, tone: 'danger' },
  missed: { icon: Minus, tone: 'neutral' },
};
