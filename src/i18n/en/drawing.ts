export const drawing = {
  title: 'Drawing',
  replay: 'Draw again',
  skip: 'Skip',
  enlarge: 'Enlarge',
  summary: 'Turtle drawing: {{contents}}.',
  textPrefix: 'It says:',
  contents: {
    none: 'blank paper',
    line_one: '1 line',
    line_other: '{{count, number}} lines',
    dot_one: '1 dot',
    dot_other: '{{count, number}} dots',
    shape_one: '1 filled shape',
    shape_other: '{{count, number}} filled shapes',
    turtle_one: '1 turtle',
    turtle_other: '{{count, number}} turtles',
  },
  truncated: {
    lines: 'Drawing cut short: the limit is {{limit, number}} lines and dots.',
    shapes: 'Drawing cut short: the limit is {{limit, number}} fills, stamps, labels and turtles.',
    commands: 'Drawing cut short: the limit is {{limit, number}} turtle actions.',
  },
} as const;
