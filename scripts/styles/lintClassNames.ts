/** Reports each Tailwind class that a phone would render differently from the preview. */
import { readFileSync } from 'node:fs';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

import { compileTailwindCss } from './compileTailwindCss';

/** The library components that NativeWind registers and the app uses. Others ignore `className`. */
const STYLED_COMPONENTS = ['Pressable', 'ScrollView', 'TextInput', 'View'];

/** A view that gains a rule with one of these flags is remounted, with a warning. */
const REMOUNT_FLAGS = ['variables', 'animation', 'container', 'active', 'hover', 'focus'];

const { rules: nativeRules = {} } = cssToReactNativeRuntime(compileTailwindCss('ios'), {
  inlineRem: 16,
});
const { rules: webRules = {} } = cssToReactNativeRuntime(compileWebCss(), { inlineRem: 16 });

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
  return compileTailwindCss('web')
    .replace(/--tw-\w+-opacity: 1;/g, '')
    .replace(/var\(--tw-\w+-opacity, 1\)/g, '1');
}

/** Omits `s`, the rule's position in its style sheet. */
function serializeDeclarations(rule: unknown): string {
  return JSON.stringify(rule, (key, value: unknown) =>
    key === 's' || key === 'warnings' ? undefined : value,
  );
}

function findClassProblem(className: string): string | undefined {
  const rule = nativeRules[className];
  if (!rule) return `Class "${className}" has no native rule`;

  const warning = rule.warnings?.find(({ property }) => !property.startsWith('-moz-'));
  if (warning) return `Class "${className}" loses its "${warning.property}" declaration`;

  const remountFlag = REMOUNT_FLAGS.find((flag) => flag in rule);
  if (remountFlag)
    return `Class "${className}" has the flag "${remountFlag}", which remounts a view`;

  return serializeDeclarations(webRules[className]) === serializeDeclarations(rule)
    ? undefined
    : `Class "${className}" has different native and web declarations`;
}

if (classNames.length === 0) throw new Error('Found no class names in app/ and components/');

const problems = [
  ...classNames.flatMap((className) => findClassProblem(className) ?? []),
  ...nodes
    .filter(isClassAttribute)
    .map((attribute) => attribute.parent.parent.tagName)
    .filter(
      (tagName) => isLibraryComponent(tagName) && !STYLED_COMPONENTS.includes(tagName.getText()),
    )
    .map(
      (tagName) => `${tagName.getSourceFile().fileName}: <${tagName.getText()}> ignores className`,
    ),
];

for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
