import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: ['hero', 'card', 'panel', 'tile'] } },
});

/** Joins `classValues`; of two classes that set the same style, the later one wins. */
export function mergeClasses(...classValues: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classValues));
}
