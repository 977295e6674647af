# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: turtle-event-handler
  exceptionType: NotImplementedError
  messagePattern: '^(\w+)\(\) is not available here: a drawing cannot react'
  hintTemplate: '`$1` waits for a key, a click or a timer, which needs a window on a computer. Here, steer the turtle with answers from `input()`, or repeat its moves in a loop.'
  lessonId: asking-for-input
  sampleCode: |
    import turtle

    turtle.onkey(turtle.home, "space")

- id: turtle-image-file
  exceptionType: NotImplementedError
  messagePattern: 'is not available here: a drawing cannot use (image files|tkinter)$'
  hintTemplate: 'Turtle drawings in this app cannot use $1. Draw what you need with the turtle, or choose a built-in shape, as in `shape("turtle")`.'
  lessonId: imports-and-modules
  sampleCode: |
    import turtle

    turtle.register_shape("rocket.gif")

- id: turtle-colour-name
  exceptionType: TurtleGraphicsError
  messagePattern: '^bad color string: (.+)'
  hintTemplate: 'The turtle does not know the colour `$1`. Check its spelling, and use an English name such as `"orange"` or a hex code such as `"#ff8800"`.'
  lessonId: reading-error-messages
  sampleCode: |
    import turtle

    turtle.color("oragne")

- id: turtle-colour-range
  exceptionType: TurtleGraphicsError
  messagePattern: '^bad color sequence: (.+)'
  hintTemplate: 'A number in the colour `$1` is out of range. Red, green and blue each run from 0 to 1. To use 0 to 255 instead, call `turtle.colormode(255)` first.'
  lessonId: reading-error-messages
  sampleCode: |
    import turtle

    turtle.color(255, 128, 0)

- id: turtle-colour-arguments
  exceptionType: TurtleGraphicsError
  messagePattern: '^bad color arguments: (.+)'
  hintTemplate: '`$1` is not a colour. Give one name in quotes, such as `"red"`, or three numbers for red, green and blue.'
  lessonId: reading-error-messages
  sampleCode: |
    import turtle

    turtle.pencolor("red", "blue")

- id: turtle-shape-name
  exceptionType: TurtleGraphicsError
  messagePattern: ^There is no shape named (.+)
  hintTemplate: 'The turtle has no shape called `$1`. Choose `"turtle"`, `"arrow"`, `"circle"`, `"square"`, `"triangle"` or `"classic"`.'
  lessonId: reading-error-messages
  sampleCode: |
    import turtle

    turtle.shape("dog")

- id: turtle-constructor-shape
  exceptionType: KeyError
  messagePattern: ^'(.+)'$
  linePattern: '\bTurtle\([^\[]*$'
  hintTemplate: 'The text in `Turtle(...)` chooses a shape, and there is none called `$1`. Leave the parentheses empty, or use a shape such as `"turtle"`.'
  lessonId: reading-error-messages
  sampleCode: |
    import turtle

    pet = turtle.Turtle("Tina")

- id: turtle-graphics-error
  exceptionType: TurtleGraphicsError
  hintTemplate: The turtle cannot use a value that this line gave it. The last line of the error says which one, so check what is between the parentheses.
  lessonId: reading-error-messages
  sampleCode: |
    import turtle

    turtle.shapesize(0)
