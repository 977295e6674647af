import { t } from '@/src/i18n/i18n';
import type {
  DrawingDifference,
  ExtraStroke,
  MatchCount,
} from '@/src/python/drawing/comparison/types';

/** For the indexes from 1. */
const ORDINAL_KEYS = [
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
] as const;

function describeMatchCount(
  sentenceKey: 'matches' | 'colorMatches',
  nounKey: 'lines' | 'curves' | 'strokes' | 'fills',
  { matchedCount: count, expectedCount: total }: MatchCount,
): string {
  const noun = t(`drawing.difference.nouns.${nounKey}`, { count: total });
  if (total === 1) return t(`drawing.difference.${sentenceKey}.only`, { noun });
  if (count === 0) return t(`drawing.difference.${sentenceKey}.none`, { noun, total });
  return t(`drawing.difference.${sentenceKey}.some`, { noun, total, count });
}

function describeExtraStroke({ kind, index }: ExtraStroke): string {
  if (index === 0) return t(`drawing.difference.initialDifference.${kind}`);
  const ordinalKey = ORDINAL_KEYS[index - 1];
  if (!ordinalKey) return t(`drawing.difference.lateDifference.${kind}`, { count: index });
  const position = t(`drawing.difference.ordinals.${ordinalKey}`);
  return t(`drawing.difference.firstDifference.${kind}`, { position });
}

/** Returns the feedback for a failed drawing case, as plain text. */
export function describeDrawingDifference(difference: DrawingDifference): string {
  switch (difference.kind) {
    case 'lines':
    case 'curves':
    case 'strokes': {
      const { kind, extraStroke } = difference;
      const detail = extraStroke
        ? describeExtraStroke(extraStroke)
        : t('drawing.difference.incomplete');
      return `${describeMatchCount('matches', kind, difference)} ${detail}`;
    }
    case 'extraStroke':
      return `${t('drawing.difference.complete')} ${describeExtraStroke(difference.extraStroke)}`;
    case 'fills':
      return `${describeMatchCount('matches', 'fills', difference)} ${t('drawing.difference.unfilled')}`;
    case 'fillColors':
      return describeMatchCount('colorMatches', 'fills', difference);
    case 'lineColors':
    case 'empty':
    case 'mirrored':
    case 'rotated':
    case 'enlarged':
    case 'shrunk':
    case 'extraFill':
      return t(`drawing.difference.${difference.kind}`);
  }
}
