import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

/** The library components that NativeWind registers and the app uses. Others ignore `className`. */
const STYLED_COMPONENTS = ['Pressable', 'ScrollView', 'TextInput', 'View'];

/** A view that gains a rule with one of these flags is remounted, with a warning. */
const REMOUNT_FLAGS = ['variables', 'animation', 'container', 'active', 'hover', 'focus'];

const { rules: nativeRules = {} }: ReturnType<typeof cssToReactNativeRuntime> = deserialize(
  readFileSync('build/native-styles.bin'),
);

function listNodes(node: ts.Node): ts.Node[] {
  return [node, ...node.getChildren().flatMap(listNodes)];
}

const nodes = ['app', 'components']
  .flatMap((directory) => ts.sys.readDirectory(directory, ['.ts', '.tsx']))
  .map((path) =>
    ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true),
  )
  .flatMap(listNodes);

function isClassAttribute(node: ts.Node): node is ts.JsxAttribute {
  return ts.isJsxAttribute(node) && /className$/i.test(node.name.getText());
}

/** Outside an attribute, a single word such as `table` or an SVG path such as `m-5 4 2` is data. */
function isClassList({ parent, text }: ts.LiteralLikeNode): boolean {
  const words = text.trim().split(' ');
  const classCount = words.filter((word) => word in nativeRules).length;
  return isClassAttribute(parent) || (text.includes('-') && classCount >= words.length / 2);
}

const classNames = [
  ...new Set(
    nodes
      .filter((node) => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
      .filter(isClassList)
      .flatMap(({ text }) => text.trim().split(/\s+/)),
  ),
];

function isLibraryComponent(tagName: ts.JsxTagNameExpression): boolean {
  const [identifier] = tagName.getText().split('.');
  const importPattern = new RegExp(
    `^import [^;]*\\b${identifier}\\b(?! as)[^;]* from '(?!@/|\\.)`,
    'm',
  );
  return importPattern.test(tagName.getSourceFile().text);
}

/** Inlines the opacity variables, which only the web build has and which are always 1. */
function compileWebCss(): string {
  return execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: 'web' },
    stdio: ['ignore', 'pipe', 'ignore'],
  })
    .replace(/--tw-\w+-opacity: 1;/g, '')
    .replace(/var\(--tw-\w+-opacity, 1\)/g, '1');
}

/** Omits `s`, the rule's position in its style sheet. */
function serializeDeclarations(rule: unknown): string {
  return JSON.stringify(rule, (key, value: unknown) =>
    key === 's' || key === 'warnings' ? undefined : value,
  );
}

describe('Tailwind classes', () => {
  it('are found in attributes and in constants', () => {
    expect(classNames).toEqual(expect.arrayContaining(['absolute', 'bg-danger']));
  });

  it('all have a native rule', () => {
    expect(classNames.filter((name) => !(name in nativeRules))).toEqual([]);
  });

  it('lose no declaration but a vendor-prefixed one', () => {
    const warnings = classNames.flatMap((name) => nativeRules[name]?.warnings ?? []);

    expect(warnings.filter(({ property }) => !property.startsWith('-moz-'))).toEqual([]);
  });

  it('never remount a view', () => {
    const remountingNames = classNames.filter((name) =>
      Object.keys(nativeRules[name] ?? {}).some((key) => REMOUNT_FLAGS.includes(key)),
    );

    expect(remountingNames).toEqual([]);
  });

  it('declare the same styles as in the preview', () => {
    const { rules: webRules = {} } = cssToReactNativeRuntime(compileWebCss(), { inlineRem: 16 });

    const differingNames = classNames.filter(
      (name) => serializeDeclarations(webRules[name]) !== serializeDeclarations(nativeRules[name]),
    );

    expect(differingNames).toEqual([]);
  });

  it('are set only on library components that apply them', () => {
    const componentNames = nodes
      .filter(isClassAttribute)
      .map((attribute) => attribute.parent.parent.tagName)
      .filter(isLibraryComponent)
      .map((tagName) => tagName.getText());

    expect(componentNames.filter((name) => !STYLED_COMPONENTS.includes(name))).toEqual([]);
  });
});
