/** The start and end colour behind a cover of each level. Both themes share them. */
export const COVER_GRADIENTS = {
  beginner: ['#05865F', '#064E3B'],
  intermediate: ['#0277B6', '#0C3F66'],
  advanced: ['#7C3AED', '#3F1D85'],
  expert: ['#C2410C', '#7C2D12'],
} as const;
