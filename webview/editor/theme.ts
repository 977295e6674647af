import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { EDITOR_VERTICAL_PADDING, type EditorOptions } from '@/src/editor/pageProtocol';
import { addAlpha } from '@/src/theme/colors';
import { SYNTAX_STYLES } from '@/src/theme/syntax';

export function createTheme({ colors, fontSize, lineHeight }: EditorOptions): Extension {
  const syntaxStyles = SYNTAX_STYLES.map(({ tag, class: token }) => ({
    tag,
    color: colors[token],
  }));
  return [
    syntaxHighlighting(HighlightStyle.define(syntaxStyles)),
    EditorView.theme({
      '&': {
        height: '100%',
        color: colors.codeText,
        backgroundColor: colors.codeBackground,
        fontSize: `${fontSize}px`,
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': { fontFamily: '"Roboto Mono", monospace', lineHeight: `${lineHeight}px` },
      '.cm-content': { padding: `${EDITOR_VERTICAL_PADDING}px 0`, caretColor: colors.primary },
      '.cm-content ::selection': { backgroundColor: addAlpha(colors.primaryGraphic, 0.3) },
      '.cm-line': { padding: '0 14px 0 4px' },
      '.cm-placeholder': { color: colors.codeComment },
      '.cm-gutters': {
        border: 'none',
        color: colors.codeComment,
        backgroundColor: colors.codeBackground,
      },
      '.cm-lineNumbers .cm-gutterElement': { minWidth: '36px', padding: '0 8px 0 10px' },
      '&.cm-focused .cm-matchingBracket': {
        backgroundColor: addAlpha(colors.primaryGraphic, 0.22),
      },
      '&.cm-focused .cm-nonmatchingBracket': { backgroundColor: addAlpha(colors.danger, 0.22) },
      '.cm-activeLine, .cm-activeLineGutter': { backgroundColor: 'transparent' },
      '&.cm-focused .cm-activeLine': { backgroundColor: colors.primarySoft },
      '&.cm-focused .cm-activeLineGutter': {
        backgroundColor: colors.primarySoft,
        boxShadow: `inset 3px 0 ${colors.primary}`,
      },
      '&.cm-editor .cm-errorLine': { backgroundColor: colors.dangerSoft },
      '&.cm-editor .cm-errorLineGutter': {
        backgroundColor: colors.dangerSoft,
        boxShadow: `inset 3px 0 ${colors.danger}`,
      },
    }),
  ];
}
