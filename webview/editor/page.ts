import { isolateHistory } from '@codemirror/commands';
import { syntaxTree } from '@codemirror/language';
import { Compartment, type EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  lineNumbers,
  placeholder,
  type ViewUpdate,
} from '@codemirror/view';

import type { EditorMessage, EditorPageApi } from '@/src/editor/pageProtocol';

import { postToApp } from '../postToApp';
import { createCompletionEdit, findCompletions } from './completion/completions';
import { COMMANDS, endComposition, insertText, pythonEditing } from './editing';
import { errorLineField, markErrorLine } from './errorLine';
import { limitPasteSize } from './sizeLimit';
import { createTheme } from './theme';

const optionsCompartment = new Compartment();
let optionsExtension: Extension = [];
/** Detached and without extensions until the first loadDocument, which replaces it. */
let view = new EditorView();

function postCompletions(state: EditorState): void {
  postToApp<EditorMessage>({ type: 'completions', list: findCompletions(state) });
}

function affectsCompletions({ state, startState, docChanged, selectionSet }: ViewUpdate): boolean {
  // The tree also changes when a background parse ends.
  return docChanged || selectionSet || syntaxTree(state) !== syntaxTree(startState);
}

function scrollToFirstColumn(): void {
  view.scrollDOM.scrollLeft = 0;
}

/** Scrolls to the cursor. Without the focus, scrolls to the error line or else the cursor's line. */
function revealCurrentLine(): void {
  const { state, hasFocus } = view;
  if (hasFocus) return view.dispatch({ scrollIntoView: true });
  const offset = state.field(errorLineField) ?? state.doc.lineAt(state.selection.main.head).from;
  view.dispatch({ effects: EditorView.scrollIntoView(offset) });
}

/** CodeMirror turns off autocorrect, capitalisation and spellcheck, and with it smart quotes. */
function createView(code: string, revision: number): EditorView {
  return new EditorView({
    parent: document.body,
    doc: code,
    extensions: [
      pythonEditing,
      errorLineField,
      lineNumbers(),
      highlightActiveLine(),
      highlightActiveLineGutter(),
      optionsCompartment.of(optionsExtension),
      EditorView.scrollMargins.of(() => ({ bottom: 12, right: 24 })),
      EditorView.domEventObservers({ focus: () => postToApp<EditorMessage>({ type: 'focus' }) }),
      EditorView.updateListener.of(({ docChanged, state }) => {
        if (!docChanged) return;
        postToApp<EditorMessage>({ type: 'change', code: state.doc.toString(), revision });
      }),
      EditorView.updateListener.of((update) => {
        if (affectsCompletions(update)) postCompletions(update.state);
      }),
      EditorView.updateListener.of(({ state, startState }) => {
        // CodeMirror scrolls back only as far as the cursor, which hides a new line's indentation.
        if (state.doc.lines > startState.doc.lines) scrollToFirstColumn();
      }),
      limitPasteSize(() => postToApp<EditorMessage>({ type: 'pasteRefused' })),
    ],
  });
}

const api: EditorPageApi = {
  setOptions: (options) => {
    optionsExtension = [
      createTheme(options),
      placeholder(options.placeholder),
      EditorView.contentAttributes.of({ 'aria-label': options.label, tabindex: '0' }),
    ];
    if (!view.dom.isConnected) return;
    view.dispatch({ effects: optionsCompartment.reconfigure(optionsExtension) });
  },
  loadDocument: (code, revision) => {
    const { hasFocus } = view;
    // `view.setState` would leave the previous text and cursor in Android's EditContext.
    view.destroy();
    view = createView(code, revision);
    postCompletions(view.state);
    if (hasFocus) view.focus();
  },
  replaceText: (code) => {
    endComposition(view);
    view.dispatch({
      changes: { from: 0, to: view.state.doc.length, insert: code },
      annotations: isolateHistory.of('full'),
    });
  },
  markErrorLine: (lineNumber) => markErrorLine(view, lineNumber),
  insertText: (text) => {
    view.focus();
    endComposition(view);
    insertText(view, text);
  },
  acceptCompletion: (completion, from) => {
    view.focus();
    endComposition(view);
    const edit = createCompletionEdit(view.state, completion, from);
    if (edit) view.dispatch(edit);
  },
  runCommand: (command) => {
    view.focus();
    endComposition(view);
    COMMANDS[command](view);
  },
  blurEditor: () => {
    view.contentDOM.blur();
    scrollToFirstColumn();
  },
};

// The app resizes the page when the keyboard opens or closes.
window.addEventListener('resize', revealCurrentLine);

Object.assign(window, api);
postToApp<EditorMessage>({ type: 'ready' });
