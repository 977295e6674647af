import type { Difficulty } from '@/src/content/types';
import type { Tone } from '@/src/theme/tones';

export const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  beginner: 'primary',
  intermediate: 'info',
  advanced: 'accent',
  expert: 'streak',
};
