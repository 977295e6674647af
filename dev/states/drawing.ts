import type { AppState, AppStates } from './appState';
import { stepForward } from '../playwright/trace';

const SPIRAL = `from turtle import *
colours = ["crimson", "orange", "gold",
    "seagreen", "dodgerblue", "purple"]
pensize(2)
for step in range(118):
    pencolor(colours[step % 6])
    forward(step * 1.2)
    left(59)`;

const STAR = `from turtle import *
pen = Turtle("turtle")
pen.color("sea green")
for side in range(5):
    pen.forward(200)
    pen.right(144)`;

function createRunState(code: string, expectedText: string): AppState {
  return { route: { name: 'Playground', params: { code } }, steps: [/^Run$/], expectedText };
}

export const DRAWING_STATES: AppStates = {
  'drawing-finished': {
    ...createRunState(SPIRAL, 'Draw again'),
    steps: [/^Run$/, 'Skip'],
    isAnimated: true,
  },
  'drawing-reduced-motion': { ...createRunState(STAR, 'Enlarge'), isAudited: true },
  'drawing-zoomed': {
    ...createRunState(SPIRAL, 'Pinch to zoom'),
    steps: [/^Run$/, 'Enlarge', 'Zoom in'],
    isAudited: true,
  },
  'drawing-truncated-with-error': createRunState(
    `${STAR}\nfor _ in range(2000): Turtle(visible=False)\nonkey(home, "h")`,
    'Drawing cut short',
  ),
  'drawing-step-through': {
    route: { name: 'Trace', params: { code: STAR } },
    steps: [(page) => stepForward(page, 11)],
  },
};
