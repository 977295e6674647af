import { Compartment, EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  lineNumbers,
  placeholder,
} from '@codemirror/view';

import type { EditorMessage, EditorPageApi } from '@/src/editor/pageProtocol';

import { postToApp } from '../postToApp';
import { COMMANDS, insertText, pythonEditing } from './editing';
import { errorLineField, markErrorLine } from './errorLine';
import { createTheme } from './theme';

const optionsCompartment = new Compartment();
let optionsExtension: Extension = [];

// CodeMirror itself turns off autocorrect, capitalisation and spellcheck, and with it smart quotes.
const view = new EditorView({ parent: document.body, state: createState('', 0) });

function createState(code: string, revision: number): EditorState {
  return EditorState.create({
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
    ],
  });
}

const api: EditorPageApi = {
  setOptions: (options) => {
    optionsExtension = [
      createTheme(options),
      placeholder(options.placeholder),
      EditorView.contentAttributes.of({ 'aria-label': options.label }),
    ];
    view.dispatch({ effects: optionsCompartment.reconfigure(optionsExtension) });
  },
  loadDocument: (code, revision) => {
    view.setState(createState(code, revision));
    view.scrollDOM.scrollTo(0, 0);
  },
  markErrorLine: (lineNumber) => markErrorLine(view, lineNumber),
  insertText: (text) => {
    view.focus();
    insertText(view, text);
  },
  runCommand: (command) => {
    view.focus();
    COMMANDS[command](view);
  },
  blurEditor: () => view.contentDOM.blur(),
};

// The app resizes the page when the keyboard opens.
window.addEventListener('resize', () => {
  if (view.hasFocus) view.dispatch({ scrollIntoView: true });
});

Object.assign(window, api);
postToApp<EditorMessage>({ type: 'ready' });
