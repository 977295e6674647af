import { randomUUID } from 'expo-crypto';

import type { Program, ProgramSource } from '@/src/editor/programs';
import { toStdinFieldText } from '@/src/python/inputLines';

export function createProgram({ name, code, stdin }: ProgramSource): Program {
  return { id: randomUUID(), name, code, stdin: toStdinFieldText(stdin) };
}
