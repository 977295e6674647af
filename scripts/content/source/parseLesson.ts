/// <reference types="./markdown-it-container.d.ts" />
import MarkdownIt, { type Token } from 'markdown-it';
import containerPlugin from 'markdown-it-container';

import type { Location, Problem } from '@/scripts/content/problems';
import { parseYaml } from '@/scripts/content/source/parseYaml';
import {
  frontMatterSchema,
  patternSchema,
  quickCheckSchema,
} from '@/scripts/content/source/schemas';
import type { SourceBlock, SourceLesson, SourceQuestion } from '@/scripts/content/source/types';
import type { CalloutType, Difficulty } from '@/src/content/types';

export const CALLOUT_TYPES: CalloutType[] = ['why', 'mistake', 'recap'];

const FRONT_MATTER_PATTERN = /^---\n([^]*?)\n---\n/;

/** The field of the preceding program that each fence sets. */
const PROGRAM_FIELDS = new Map<
  string,
  'stdin' | 'expectedOutput' | 'expectedTraceback' | 'outputPattern'
>([
  ['stdin', 'stdin'],
  ['output', 'expectedOutput'],
  ['traceback', 'expectedTraceback'],
  ['output-pattern', 'outputPattern'],
]);

const SUPPORTED_TOKEN_PATTERN =
  /^(inline|text|softbreak|code_inline|(heading|paragraph|bullet_list|ordered_list|list_item|table|thead|tbody|tr|th|td|strong|em)_open|\w+_close)$/;

const markdown = new MarkdownIt();
for (const calloutType of CALLOUT_TYPES) markdown.use(containerPlugin, calloutType);

export interface LessonIdentity {
  id: string;
  file: string;
  difficulty: Difficulty;
}

/** One block at the top level of the lesson or of a callout. */
interface MarkdownNode {
  token: Token;
  descendants: Token[];
  text: string;
  location: Location;
  calloutType?: CalloutType;
}

interface ParserState {
  identity: LessonIdentity;
  blocks: SourceBlock[];
  checks: SourceQuestion[];
  problems: Problem[];
}

function listNodes(body: string, file: string): MarkdownNode[] {
  const lines = body.split('\n');
  const nodes: MarkdownNode[] = [];
  let calloutType: CalloutType | undefined;
  for (const token of markdown.parse(body, {})) {
    if (token.level === 0 && token.type.startsWith('container_')) {
      calloutType = CALLOUT_TYPES.find((type) => token.type === `container_${type}_open`);
    } else if (token.map && token.level === (calloutType ? 1 : 0)) {
      const text = lines
        .slice(...token.map)
        .join('\n')
        .trim();
      const location = { file, field: `line ${token.map[0] + 1}` };
      nodes.push({ token, descendants: [], text, location, calloutType });
    } else {
      nodes.at(-1)?.descendants.push(token, ...(token.children ?? []));
    }
  }
  return nodes;
}

function reportProblem(state: ParserState, node: MarkdownNode, message: string): void {
  state.problems.push({ ...node.location, message });
}

function addQuickCheck(state: ParserState, { token, location }: MarkdownNode): void {
  const question = parseYaml(token.content, quickCheckSchema, location, state.problems);
  if (!question) return;
  const { id: lessonId, difficulty, file } = state.identity;
  state.checks.push({ ...question, lessonId, difficulty, location: { file, field: question.id } });
  state.blocks.push({ type: 'check', checkId: question.id });
}

function addProgramField(state: ParserState, node: MarkdownNode, fenceName: string): void {
  const field = PROGRAM_FIELDS.get(fenceName);
  const program = state.blocks.at(-1);
  const { content } = node.token;
  if (!field) {
    reportProblem(state, node, `Unknown fence "${fenceName}"`);
  } else if (program?.type !== 'code' || program.language !== 'python' || field in program) {
    reportProblem(state, node, `Fence "${fenceName}" must directly follow a program, once`);
  } else if (field === 'outputPattern' && program.expectedOutput === undefined) {
    reportProblem(state, node, 'Fence "output-pattern" must follow an "output" fence');
  } else if (field === 'outputPattern' && !patternSchema.safeParse(content).success) {
    reportProblem(state, node, 'Invalid regular expression');
  } else {
    // A trailing blank line of stdin is an empty answer.
    program[field] = field === 'stdin' ? content : content.trimEnd();
  }
}

function addFence(state: ParserState, node: MarkdownNode): void {
  const { token, calloutType, location } = node;
  const name = token.info.trim();
  if (name === 'python' || name === 'shell' || name === 'text') {
    const code = token.content.trimEnd();
    state.blocks.push({ type: 'code', language: name, code, calloutType, location });
  } else if (name !== 'check') {
    addProgramField(state, node, name);
  } else if (calloutType) {
    reportProblem(state, node, 'A callout cannot hold a quick check');
  } else {
    addQuickCheck(state, node);
  }
}

function addImage(state: ParserState, node: MarkdownNode, image: Token): void {
  const caption = String(image.attrGet('title') ?? '');
  const isAlone =
    node.token.type === 'paragraph_open' && node.descendants[0]?.children?.length === 1;
  if (!isAlone || node.calloutType) {
    reportProblem(state, node, 'An image must be a paragraph of its own, outside callouts');
  }
  if (image.attrGet('src') !== 'diagram.svg' || !image.content || !caption) {
    reportProblem(state, node, 'Expected ![alt text](diagram.svg "Caption")');
  }
  state.blocks.push({ type: 'image', altText: image.content, caption });
}

function findUnsupportedMarkdown({ token, descendants, text }: MarkdownNode): string | undefined {
  const columnCount = descendants.filter(({ type }) => type === 'th_open').length;
  if (token.type === 'heading_open' && token.tag !== 'h2') return `${token.tag} heading`;
  if (columnCount === 1 || columnCount > 3) return `table of ${columnCount} columns`;
  if (/^:::/m.test(text)) return 'unknown, nested or unclosed callout';
  if (descendants.some(({ type }) => type.endsWith('_list_open'))) return 'nested list';
  return [token, ...descendants].find(({ type }) => !SUPPORTED_TOKEN_PATTERN.test(type))?.type;
}

function addText(state: ParserState, node: MarkdownNode): void {
  const unsupported = findUnsupportedMarkdown(node);
  if (unsupported) reportProblem(state, node, `Unsupported Markdown: ${unsupported}`);
  state.blocks.push({ type: 'text', text: node.text, calloutType: node.calloutType });
}

export function parseFrontMatter(
  lessonText: string,
  file: string,
  problems: Problem[],
): Pick<SourceLesson, 'title' | 'estMinutes' | 'previews'> | undefined {
  const yamlText = FRONT_MATTER_PATTERN.exec(lessonText)?.[1] ?? '';
  return parseYaml(yamlText, frontMatterSchema, { file, field: 'front matter' }, problems);
}

/** Returns the valid parts of a lesson.md, and appends its errors to `problems`. */
export function parseLesson(
  lessonText: string,
  identity: LessonIdentity,
  problems: Problem[],
): SourceLesson | undefined {
  const { id, file } = identity;
  const frontMatter = parseFrontMatter(lessonText, file, problems);
  // Blank lines replace the front matter, so that token line numbers are the file's.
  const body = lessonText.replace(FRONT_MATTER_PATTERN, (match) => match.replace(/.+/g, ''));
  const state: ParserState = { identity, blocks: [], checks: [], problems };
  for (const node of listNodes(body, file)) {
    const image = node.descendants.find(({ type }) => type === 'image');
    if (node.token.type === 'fence') addFence(state, node);
    else if (image) addImage(state, node, image);
    else addText(state, node);
  }
  const { blocks, checks } = state;
  return frontMatter && { ...frontMatter, id, blocks, checks, location: { file, field: '' } };
}
