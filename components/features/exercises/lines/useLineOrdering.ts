import type { Exercise } from '@/src/content/exerciseTypes';
import { hasEditableIndentation, moveLine, removeLine } from '@/src/domain/lineOrdering';
import { useCatalog } from '@/src/services/useCatalog';

import { getIndentLevel, MAX_INDENT_LEVEL, setIndentLevel } from './indentLevels';

export interface LineAction {
  name: 'moveUp' | 'moveDown' | 'outdent' | 'indent' | 'remove';
  isEnabled: boolean;
  onPress: () => void;
}

interface Arrangement {
  lines: string[];
  /** The line that the toolbar acts on. It follows a line that is added or moved. */
  selectedIndex: number | undefined;
  selectLine: (index: number | undefined) => void;
}

export interface LineOrderingState extends Arrangement {
  isIndentationEditable: boolean;
  addLine: (line: string) => void;
  dropLine: (fromIndex: number, toIndex: number) => void;
  listActions: (index: number) => LineAction[];
}

export function useLineOrdering(
  exercise: Exercise,
  {
    lines,
    selectedIndex,
    selectLine,
    onChange,
  }: Arrangement & { onChange: (lines: string[]) => void },
): LineOrderingState {
  const isIndentationEditable = hasEditableIndentation(exercise, useCatalog());

  function changeLines(nextLines: string[], nextSelectedIndex?: number): void {
    selectLine(nextSelectedIndex);
    onChange(nextLines);
  }

  function addLine(line: string): void {
    const previousLevel = getIndentLevel(lines.at(-1) ?? '');
    const newLine = isIndentationEditable ? setIndentLevel(line, previousLevel) : line;
    changeLines([...lines, newLine], lines.length);
  }

  function dropLine(fromIndex: number, toIndex: number): void {
    changeLines(moveLine(lines, fromIndex, toIndex), toIndex);
  }

  function indentLine(lineIndex: number, level: number): void {
    const nextLines = lines.map((line, index) =>
      index === lineIndex ? setIndentLevel(line, level) : line,
    );
    changeLines(nextLines, lineIndex);
  }

  function listActions(index: number): LineAction[] {
    const level = getIndentLevel(lines[index] ?? '');
    const indentActions: LineAction[] = [
      { name: 'outdent', isEnabled: level > 0, onPress: () => indentLine(index, level - 1) },
      {
        name: 'indent',
        isEnabled: level < MAX_INDENT_LEVEL,
        onPress: () => indentLine(index, level + 1),
      },
    ];
    return [
      { name: 'moveUp', isEnabled: index > 0, onPress: () => dropLine(index, index - 1) },
      {
        name: 'moveDown',
        isEnabled: index < lines.length - 1,
        onPress: () => dropLine(index, index + 1),
      },
      ...(isIndentationEditable ? indentActions : []),
      { name: 'remove', isEnabled: true, onPress: () => changeLines(removeLine(lines, index)) },
    ];
  }

  return {
    lines,
    isIndentationEditable,
    selectedIndex,
    selectLine,
    addLine,
    dropLine,
    listActions,
  };
}
