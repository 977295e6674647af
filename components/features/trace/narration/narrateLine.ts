import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import { t } from '@/src/i18n/i18n';
import { truncateText } from '@/src/python/limits';
import type { LineEffects, Mutation } from '@/src/python/trace/lineEffects';

import { formatList } from '../formatList';
import {
  describeAssignments,
  describeType,
  MAX_NARRATED_NAME_COUNT,
  type Narration,
} from './narration';

const MAX_EXCERPT_LENGTH = 48;
const OWNER_KEYS = ['noOwner', 'oneOwner', 'twoOwners'] as const;

function formatExcerpt(printedText: string): string {
  const text = printedText.trim();
  const excerpt = truncateText(text.replace(/\n[^]*/, ''), MAX_EXCERPT_LENGTH);
  return formatCodeSpan(excerpt === text ? text : `${excerpt}…`);
}

/** Returns one sentence about `printedText`, or none if it is blank. */
function describeOutput(printedText: string): string[] {
  const text = formatExcerpt(printedText);
  return text ? [t('trace.narration.alsoPrinted', { text })] : [];
}

function describeOwners({ names }: Mutation): string {
  const key = OWNER_KEYS[names.length] ?? 'manyOwners';
  return t(`trace.narration.${key}`, { names: formatList(names.map(formatCodeSpan)) });
}

function formatChangeTitle({ lineNumber, assignments, mutations }: LineEffects): string {
  if (mutations.length > 1)
    return t('trace.narration.mutatedMany', { lineNumber, count: mutations.length });
  if (mutations[0]) {
    return t('trace.narration.mutated', {
      lineNumber,
      object: describeType(mutations[0].typeName),
    });
  }
  if (assignments.length > MAX_NARRATED_NAME_COUNT) {
    return t('trace.narration.assignedMany', { lineNumber, count: assignments.length });
  }
  const names = assignments.map(({ name }) => name);
  const isInComprehension = assignments.every(({ frameKind }) => frameKind === 'comprehension');
  const key = isInComprehension ? 'assignedInComprehension' : 'assigned';
  return t(`trace.narration.${key}`, { lineNumber, names: formatList(names) });
}

/** Describes the `effects` of a line. `defaultDetail` applies when they need no explanation. */
export function narrateLine(
  effects: LineEffects,
  printedText: string,
  defaultDetail: string,
): Narration {
  const { lineNumber, assignments, mutations, deletedNames } = effects;
  if (mutations.length > 0 || assignments.length > 0) {
    const sentences = [
      ...(mutations.length === 1 ? mutations.map(describeOwners) : []),
      ...describeAssignments(assignments),
      ...describeOutput(printedText),
    ];
    return {
      kind: 'change',
      title: formatChangeTitle(effects),
      detail: sentences.join(' ') || defaultDetail,
    };
  }
  if (printedText) {
    return {
      kind: 'output',
      title: t('trace.narration.printed', { lineNumber }),
      detail: formatExcerpt(printedText) || t('trace.narration.blankOutput'),
    };
  }
  if (deletedNames.length > 0) {
    const title = t('trace.narration.deleted', { lineNumber, names: formatList(deletedNames) });
    return { kind: 'change', title, detail: defaultDetail };
  }
  return {
    kind: 'progress',
    title: t('trace.narration.ran', { lineNumber }),
    detail: defaultDetail,
  };
}
