import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import { t } from '@/src/i18n/i18n';
import type { Assignment } from '@/src/python/trace/lineEffects';
import type { TraceValue } from '@/src/python/trace/types';

/** The memory diagram shows the rest. */
export const MAX_NARRATED_NAME_COUNT = 3;

/** What a step did, in the learner's words. */
export interface Narration {
  kind:
    'progress' | 'change' | 'output' | 'enter' | 'leave' | 'pause' | 'error' | 'limit' | 'finish';
  title: string;
  /** Inline Markdown. */
  detail: string;
}

export function describeType(typeName: string): string {
  // "u" is left out, because names such as "User" take "a".
  return t(/^[aeio]/i.test(typeName) ? 'trace.object_vowel' : 'trace.object', { typeName });
}

export function describeValue(value: TraceValue): string {
  return 'text' in value ? formatCodeSpan(value.text) : describeType(value.typeName);
}

export function describeAssignments(assignments: Assignment[]): string[] {
  return assignments.slice(0, MAX_NARRATED_NAME_COUNT).map((assignment) => {
    const { value, alias } = assignment;
    const name = formatCodeSpan(assignment.name);
    if (alias) {
      return t('trace.narration.alias', {
        name,
        typeName: value.typeName,
        alias: formatCodeSpan(alias),
      });
    }
    const key = 'text' in value ? 'trace.narration.value' : 'trace.narration.reference';
    return t(key, { name, value: describeValue(value) });
  });
}
