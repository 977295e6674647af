import type { Shape } from '../shapes';

/** How many of the target's shapes of some kind the drawing has. */
export interface MatchCount {
  matchedCount: number;
  expectedCount: number;
}

/** The first line or curve of a drawing that is not in the target. */
export interface ExtraStroke {
  kind: 'line' | 'curve';
  /** Its index among the drawing's strokes of that `kind`. */
  index: number;
  points: Shape['points'];
}

/** What alone separates a drawing from the target. */
export type TransformKind = 'mirrored' | 'rotated' | 'enlarged' | 'shrunk';

export type DrawingDifference =
  | { kind: 'empty' | TransformKind | 'extraFill' | 'lineColors' }
  /** `strokes` stands for a target with both lines and curves. */
  | ({ kind: 'lines' | 'curves' | 'strokes'; extraStroke?: ExtraStroke } & MatchCount)
  | ({ kind: 'fills' | 'fillColors' } & MatchCount)
  /** The drawing has all of the target. */
  | { kind: 'extraStroke'; extraStroke: ExtraStroke };
