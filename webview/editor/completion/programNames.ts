import { CompletionContext } from '@codemirror/autocomplete';
import { localCompletionSource } from '@codemirror/lang-python';
import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';

import { stripLiterals } from '@/src/python/pythonLiterals';

import { ALL_TYPE_MEMBERS, listTypeMembers, MODULE_MEMBERS } from './members';
import { formatOption } from './vocabulary';

export function removeParentheses(completion: string): string {
  return completion.replace('()', '');
}

/** Returns the first group of each match of `pattern`. */
function listCaptures(code: string, pattern: RegExp): string[] {
  return Array.from(code.matchAll(pattern), ([, capture = '']) => capture);
}

/** Returns the members of each module whose name `pattern` captures. */
function listModuleMembers(code: string, pattern: RegExp): string[] {
  return listCaptures(code, pattern).flatMap((moduleName) => MODULE_MEMBERS.get(moduleName) ?? []);
}

/** A function's node ends at its last token, so white space on an indented line maps back to it. */
function getScopeOffset({ doc }: EditorState, offset: number): number {
  const isIndented = /^\s/.test(doc.lineAt(offset).text);
  return isIndented ? doc.sliceString(0, offset).trimEnd().length : offset;
}

/** Returns the program's names that are in scope at `offset`, the nearest use first. */
export function listProgramNames(state: EditorState, offset: number): string[] {
  const context = new CompletionContext(state, state.selection.main.head, true);
  const options = localCompletionSource(context)?.options ?? [];
  const completionsByName = new Map(options.map((option) => [option.label, formatOption(option)]));
  const distancesByName = new Map<string, number>();
  const scopeOffset = getScopeOffset(state, offset);

  syntaxTree(state).iterate({
    enter: ({ name: nodeName, from, to, node }) => {
      if (nodeName === 'VariableName' && from !== offset) {
        const name = state.sliceDoc(from, to);
        const distance = Math.abs(offset - from);
        distancesByName.set(name, Math.min(distance, distancesByName.get(name) ?? distance));
        // localCompletionSource omits the names bound by `as`, a comprehension or an earlier block.
        const isOmittedBinding =
          !completionsByName.has(name) &&
          (node.matchContext(['ParamList']) ||
            ['as', 'for'].includes(node.prevSibling?.name ?? '') ||
            ['AssignOp', 'in'].includes(node.nextSibling?.name ?? ''));
        if (isOmittedBinding) completionsByName.set(name, name);
      }
      const isOtherFunction =
        nodeName === 'FunctionDefinition' && (scopeOffset < from || scopeOffset > to);
      return !isOtherFunction;
    },
  });

  const getDistance = (name: string): number => distancesByName.get(name) ?? state.doc.length;
  // localCompletionSource does not know that an imported name is a function.
  const importedMembers = listModuleMembers(state.doc.toString(), /^from (\w+) import /gm);
  return Array.from(completionsByName)
    .sort(([left], [right]) => getDistance(left) - getDistance(right))
    .map(([name, completion]) =>
      importedMembers.includes(`${name}()`) ? `${name}()` : completion,
    );
}

export function listWildcardImports(state: EditorState): string[] {
  return listModuleMembers(state.doc.toString(), /^from (\w+) import \*/gm);
}

/** Returns what can follow `receiver` and a dot. `receiver` is a name, or '' for another operand. */
export function listMembers(state: EditorState, receiver: string): string[] {
  const code = stripLiterals(state.doc.toString());
  const [moduleName = receiver] = listCaptures(code, RegExp(`import (\\w+) as ${receiver}$`, 'gm'));
  const moduleMembers = MODULE_MEMBERS.get(moduleName);
  const isImported = RegExp(`^[ \\t]*import .*\\b${moduleName}\\b`, 'm').test(code);
  if (moduleMembers && isImported) return moduleMembers;

  const [expression = receiver] = [
    ...listCaptures(code, RegExp(`^[ \\t]*(?:self\\.)?${receiver} *= *(.*\\S)`, 'gm')),
    ...listCaptures(code, RegExp(`with (.+) as ${receiver}:`, 'g')),
  ];
  const typeMembers = listTypeMembers(expression);
  const programMembers = [
    ...listCaptures(code, /\.([\p{L}\d_]+) *=(?!=)/gu),
    ...listCaptures(
      code,
      /^[ \t]+([\p{L}\d_]+): *(?:str|int|float|bool|list|dict|set|tuple|[A-Z])/gmu,
    ),
    ...listCaptures(code, /@property\s+def ([\p{L}\d_]+)/gu),
  ];
  const programMethods = listCaptures(code, /^[ \t]+def (?!__)([\p{L}\d_]+)/gmu)
    .filter((name) => !programMembers.includes(name))
    .map((name) => `${name}()`);
  // The type is inferred heuristically, so the members of other types follow.
  const otherMembers = receiver === 'self' ? [] : ALL_TYPE_MEMBERS;
  return [...typeMembers, ...programMembers, ...programMethods, ...otherMembers];
}
