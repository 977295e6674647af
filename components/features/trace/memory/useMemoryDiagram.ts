import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { buildMemoryDiagram, type MemoryDiagram } from '@/src/python/trace/memoryDiagram';
import type { TraceStep } from '@/src/python/trace/types';

/** A node that equals that of the last diagram keeps its identity, so its box is not redrawn. */
export function useMemoryDiagram(
  step: TraceStep,
  previousStep: TraceStep | undefined,
): MemoryDiagram {
  const nextDiagram = buildMemoryDiagram(step, previousStep);
  const [lastDiagram, setLastDiagram] = useState(nextDiagram);
  const diagram = replaceEqualDeep(lastDiagram, nextDiagram);
  if (diagram !== lastDiagram) setLastDiagram(diagram);
  return diagram;
}
