import { RangeSet, StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, gutterLineClass, GutterMarker } from '@codemirror/view';

class ErrorGutterMarker extends GutterMarker {
  override elementClass = 'cm-errorLineGutter';
}

const LINE_DECORATION = Decoration.line({ class: 'cm-errorLine' });
const GUTTER_MARKER = new ErrorGutterMarker();

const setErrorOffset = StateEffect.define<number | null>();

/** The start offset of the failing line. An edit clears it. */
export const errorLineField = StateField.define<number | null>({
  create: () => null,
  update: (offset, transaction) => {
    for (const effect of transaction.effects) if (effect.is(setErrorOffset)) return effect.value;
    return transaction.docChanged ? null : offset;
  },
  provide: (field) => [
    EditorView.decorations.from(field, (offset) =>
      Decoration.set(offset === null ? [] : LINE_DECORATION.range(offset)),
    ),
    gutterLineClass.from(field, (offset) =>
      RangeSet.of(offset === null ? [] : GUTTER_MARKER.range(offset)),
    ),
  ],
});

function clearErrorLine(view: EditorView): void {
  if (view.state.field(errorLineField) === null) return;
  view.dispatch({ effects: setErrorOffset.of(null) });
}

export function markErrorLine(view: EditorView, lineNumber: number | null): void {
  if (lineNumber === null) return clearErrorLine(view);
  const { doc } = view.state;
  // Python can report line 0, or the line after the last one.
  const { from } = doc.line(Math.min(Math.max(lineNumber, 1), doc.lines));
  // The editor's bottom edge stays visible longest when the screen scrolls to the error's hint.
  const scrollEffect = EditorView.scrollIntoView(from, { y: 'end', yMargin: 32 });
  view.dispatch({ effects: [setErrorOffset.of(from), scrollEffect] });
}
