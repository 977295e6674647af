import type { Token } from 'markdown-it';
import type { z } from 'zod';

import type { Problem } from '@/scripts/content/problems';
import {
  findUnsupportedMarkdown,
  listNodes,
  type MarkdownNode,
} from '@/scripts/content/source/markdownNodes';
import { parseYaml } from '@/scripts/content/source/parseYaml';
import {
  frontMatterSchema,
  patternSchema,
  quickCheckSchema,
} from '@/scripts/content/source/schemas';
import { taskSchema } from '@/scripts/content/source/taskSchema';
import type {
  SourceBlock,
  SourceLesson,
  SourceQuestion,
  SourceTask,
} from '@/scripts/content/source/types';
import type { Difficulty } from '@/src/content/types';

const FRONT_MATTER_PATTERN = /^---\n([^]*?)\n---\n/;

/** The field of the preceding program that each fence sets. */
const PROGRAM_FIELDS = new Map<
  string,
  'stdin' | 'expectedOutput' | 'expectedTraceback' | 'outputPattern' | 'drawingAltText'
>([
  ['stdin', 'stdin'],
  ['output', 'expectedOutput'],
  ['traceback', 'expectedTraceback'],
  ['output-pattern', 'outputPattern'],
  ['drawing', 'drawingAltText'],
]);

export interface LessonIdentity {
  id: string;
  file: string;
  difficulty: Difficulty;
}

interface ParserState {
  identity: LessonIdentity;
  blocks: SourceBlock[];
  checks: SourceQuestion[];
  tasks: SourceTask[];
  problems: Problem[];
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

function addTask(state: ParserState, { token, location }: MarkdownNode): void {
  const task = parseYaml(token.content, taskSchema, location, state.problems);
  if (!task) return;
  const { id: lessonId, file } = state.identity;
  state.tasks.push({ ...task, lessonId, location: { file, field: task.id } });
  state.blocks.push({ type: 'task', taskId: task.id });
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
    reportProblem(state, node, `Invalid regular expression "${content.trimEnd()}"`);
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
  } else if (name !== 'check' && name !== 'task') {
    addProgramField(state, node, name);
  } else if (calloutType) {
    reportProblem(state, node, `Callout "${calloutType}" cannot contain a "${name}" fence`);
  } else if (name === 'task') {
    addTask(state, node);
  } else {
    addQuickCheck(state, node);
  }
}

function addImage(state: ParserState, node: MarkdownNode, image: Token): void {
  const caption = String(image.attrGet('title') ?? '');
  const isAlone =
    node.token.type === 'paragraph_open' && node.descendants[0]?.children?.length === 1;
  if (!isAlone || node.calloutType) {
    reportProblem(state, node, `Expected an image alone and outside callouts, found ${node.text}`);
  }
  if (image.attrGet('src') !== 'diagram.svg' || !image.content || !caption) {
    reportProblem(state, node, `Expected ![alt text](diagram.svg "Caption"), found ${node.text}`);
  }
  state.blocks.push({ type: 'image', altText: image.content, caption });
}

function addText(state: ParserState, node: MarkdownNode): void {
  const unsupported = findUnsupportedMarkdown(node);
  if (unsupported) reportProblem(state, node, `Unsupported Markdown: ${unsupported}`);
  state.blocks.push({ type: 'text', text: node.text, calloutType: node.calloutType });
}

export function parseFrontMatter<Value>(
  markdown: string,
  schema: z.ZodType<Value>,
  file: string,
  problems: Problem[],
): Value | undefined {
  const yamlText = FRONT_MATTER_PATTERN.exec(markdown)?.[1] ?? '';
  return parseYaml(yamlText, schema, { file, field: 'front matter' }, problems);
}

export function parseBody(
  markdown: string,
  identity: LessonIdentity,
  problems: Problem[],
): Pick<SourceLesson, 'id' | 'blocks' | 'checks' | 'tasks' | 'location'> {
  const { id, file } = identity;
  // Blank lines replace the front matter, so that token line numbers are the file's.
  const body = markdown.replace(FRONT_MATTER_PATTERN, (match) => match.replace(/.+/g, ''));
  const state: ParserState = { identity, blocks: [], checks: [], tasks: [], problems };
  for (const node of listNodes(body, file)) {
    const image = node.descendants.find(({ type }) => type === 'image');
    if (node.token.type === 'fence') addFence(state, node);
    else if (image) addImage(state, node, image);
    else addText(state, node);
  }
  const { blocks, checks, tasks } = state;
  return { id, blocks, checks, tasks, location: { file, field: '' } };
}

/** Returns the valid parts of a lesson.md, and appends its errors to `problems`. */
export function parseLesson(
  lessonText: string,
  identity: LessonIdentity,
  problems: Problem[],
): SourceLesson | undefined {
  const frontMatter = parseFrontMatter(lessonText, frontMatterSchema, identity.file, problems);
  const body = parseBody(lessonText, identity, problems);
  return frontMatter && { ...frontMatter, ...body };
}
