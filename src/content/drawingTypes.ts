/** What a drawing case compares besides lines and curves. A dot is a fill. */
export type DrawingAspect = 'lineColors' | 'fills' | 'fillColors';

/** The target picture of a case. */
export interface ExpectedDrawing {
  altText: string;
  /** `fillColors` requires `fills`. */
  aspects?: DrawingAspect[];
  /** What the solution draws, in the format of `src/python/drawing/encoding.ts`. */
  encodedDrawing: string;
}
