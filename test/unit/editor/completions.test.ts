import { insertBracket } from '@codemirror/autocomplete';
import { ensureSyntaxTree } from '@codemirror/language';
import { EditorState } from '@codemirror/state';

import { createCompletionEdit, findCompletions } from '@/webview/editor/completion/completions';
import { pythonEditing } from '@/webview/editor/editing';

/** The cursor is at the `|` of `source`, or else at its end. */
function createState(source: string) {
  const doc = source.replace('|', '');
  const anchor = source.includes('|') ? source.indexOf('|') : doc.length;
  const state = EditorState.create({ doc, selection: { anchor }, extensions: pythonEditing });
  ensureSyntaxTree(state, doc.length, 60_000);
  return state.update().state;
}

function formatState(state: EditorState) {
  const { head } = state.selection.main;
  return `${state.sliceDoc(0, head)}|${state.sliceDoc(head)}`;
}

function listCompletions(source: string) {
  return findCompletions(createState(source)).completions;
}

function acceptCompletion(source: string, completion: string) {
  const state = createState(source);
  return state.update(createCompletionEdit(state, completion, findCompletions(state).from) ?? {})
    .state;
}

describe('findCompletions', () => {
  it.each([
    ['', 'print()'],
    ['p', 'print()'],
    ['wh', 'while '],
    ['x = i', 'input()'],
    ['x = tr', 'True'],
    ['x = divm', 'divmod()'],
    ['for x ', 'in '],
    ['for x in ', 'range()'],
    ['if x a', 'and '],
    ['try:\n    pass\nexcept ', 'ValueError'],
    ['class Dog:\n    def _', '__init__()'],
    ['def double(x: fl', 'float'],
    ['print(f"{le|}")', 'len()'],
  ])('ranks first, of the keywords and built-ins for %j, %j', (source, expected) => {
    expect(listCompletions(source)[0]).toBe(expected);
  });

  it.each([
    ['length = 1\nx = le', 'length'],
    ['first = 1\nsecond = 2\nprint(|)', 'second'],
    ['größe = 1\ngrö', 'größe'],
    ['def greet():\n    pass\ngr', 'greet()'],
    ['def greet(name):\n    print(n|)', 'name'],
    ['def greet(name):\n    return ', 'name'],
    ['if x:\n    grade = 1\ngr', 'grade'],
    ['with open("a") as notes:\n    no', 'notes'],
    ['[nu| for number in x]', 'number'],
    ['name = 1\nprint(f"Hi {na|")', 'name'],
    ['from random import randint\nx = ra', 'randint()'],
    ['from turtle import *\nforw', 'forward()'],
  ])("ranks first, of the program's names for %j, %j", (source, expected) => {
    expect(listCompletions(source)[0]).toBe(expected);
  });

  it.each([
    ['import ', 'random'],
    ['from math ', 'import '],
    ['from math import s', 'sqrt'],
    ['import random\nrandom.', 'randint()'],
    ['import math as m\nm.p', 'pi'],
    ['from datetime import datetime\ndatetime.n', 'now()'],
    ['import turtle\npen = turtle.Turtle()\npen.', 'forward()'],
    ['items = []\nitems.', 'append()'],
    ['ages = {}\nages.', 'get()'],
    ['name = input()\nname.', 'lower()'],
    ['string = "a"\nstring.', 'lower()'],
    ['with open("a") as file:\n    file.', 'read()'],
    ['", ".j', 'join()'],
    ['words[0].up', 'upper()'],
    ['print(f"{name.up|}")', 'upper()'],
  ])('ranks first, of the modules and members for %j, %j', (source, expected) => {
    expect(listCompletions(source)[0]).toBe(expected);
  });

  it("offers the program's attributes and methods after self", () => {
    const source = 'class Dog:\n    def bark(self):\n        self.age = 1\n        self.';

    expect(listCompletions(source)).toEqual(['age', 'bark()']);
  });

  it.each([
    '# pri',
    'x = "pri|"',
    'x = "pri',
    '"""Say\npri|\n"""',
    'x = f"{x} pri|"',
    'x = f"{x:f|}"',
    'x = 3.',
    'x = 3',
    'pri|nt',
    'print()',
    'def pri',
    'def f():\n    hidden = 1\nx = 1\nhid',
  ])('offers nothing for %j', (source) => {
    expect(listCompletions(source)).toEqual([]);
  });
});

describe('createCompletionEdit', () => {
  it.each([
    ['pri', 'print()', 'print(|)'],
    ['pri|(1)', 'print()', 'print(|1)'],
    ['x = tr', 'True', 'x = True|'],
    ['wh', 'while ', 'while |'],
    ['if x:\n    y\n    el', 'else:', 'if x:\n    y\nelse:|'],
  ])('completes %j with %j as %j', (source, completion, expected) => {
    expect(formatState(acceptCompletion(source, completion))).toBe(expected);
  });

  it('lets a typed parenthesis step over the inserted one', () => {
    const state = acceptCompletion('max(le|, 1)', 'len()');

    expect(formatState(insertBracket(state, ')')?.state ?? state)).toBe('max(len()|, 1)');
  });

  it('ignores a completion that the word no longer matches', () => {
    expect(createCompletionEdit(createState('pa'), 'print()', 0)).toBeUndefined();
  });

  it('ignores a completion that was offered for another word', () => {
    expect(createCompletionEdit(createState('int(|)'), 'int()', 0)).toBeUndefined();
  });
});
