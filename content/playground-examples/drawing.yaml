order: 2
topic: Drawing
examples:
  - id: turtle-square
    title: Draw a square
    summary: Change the number of sides to get a triangle, a hexagon or almost a circle.
    code: |
      import turtle

      sides = 4

      turtle.shape("turtle")
      turtle.color("sea green")
      turtle.pensize(4)

      for side in range(sides):
          turtle.forward(600 / sides)
          turtle.left(360 / sides)
    expectedOutput: ''

  - id: turtle-star
    title: Gold star
    summary: Ask for more points, or make their tips sharper.
    code: |
      import turtle

      points = int(input("Points? "))
      tip = 36

      turtle.bgcolor("midnight blue")
      turtle.color("orange", "gold")
      turtle.pensize(4)

      turn = 180 - tip
      turtle.begin_fill()
      for point in range(points):
          turtle.forward(80)
          turtle.right(turn)
          turtle.forward(80)
          turtle.left(turn - 360 / points)
      turtle.end_fill()
      turtle.hideturtle()
    stdin: |
      5
    expectedOutput: |
      Points? 5

  - id: turtle-flower
    title: Grow a flower
    summary: Add petals, make them plumper, or pick your own colours.
    code: |
      import turtle

      petals = 12
      plumpness = 70
      colours = ["hot pink", "plum"]


      def draw_petal(colour):
          turtle.color("purple", colour)
          turtle.begin_fill()
          for edge in range(2):
              turtle.circle(120, plumpness)
              turtle.left(180 - plumpness)
          turtle.end_fill()


      turtle.pensize(2)
      for petal in range(petals):
          index = petal % len(colours)
          draw_petal(colours[index])
          turtle.left(360 / petals)

      turtle.dot(55, "gold")
      turtle.hideturtle()
    expectedOutput: ''

  - id: rainbow-spiral
    title: Rainbow spiral
    summary: One degree changes everything. Try an angle of 61, 91 or 121.
    code: |
      import turtle

      angle = 59
      colours = [
          "crimson", "dark orange", "gold",
          "sea green", "dodger blue",
          "blue violet",
      ]

      turtle.pensize(2)
      for step in range(150):
          index = step % len(colours)
          turtle.pencolor(colours[index])
          turtle.forward(step * 1.2)
          turtle.left(angle)
      turtle.hideturtle()
    expectedOutput: ''

  - id: neon-rings
    title: Neon rings
    summary: Draw more rings, or give each one only 3 or 4 corners.
    code: |
      import turtle
      from colorsys import hsv_to_rgb

      rings = 48
      corners = 40

      turtle.bgcolor("black")
      turtle.pensize(2)
      turtle.speed(0)

      for ring in range(rings):
          hue = ring / rings
          turtle.color(hsv_to_rgb(hue, 1, 1))
          turtle.circle(100, steps=corners)
          turtle.left(360 / rings)
      turtle.hideturtle()
    expectedOutput: ''

  - id: turtle-race
    title: Turtle race
    summary: Pick a winner before you run it. Then add a racer, or help your favourite.
    code: |
      from random import randint
      from turtle import Turtle

      colours = [
          "red", "blue", "green", "orange",
      ]
      finish = 120

      judge = Turtle(visible=False)
      judge.teleport(finish, 30)
      judge.sety(20 - 50 * len(colours))

      racers = []
      for colour in colours:
          racer = Turtle("turtle")
          racer.color(colour)
          lane = -50 * len(racers)
          racer.teleport(-120, lane)
          racers.append(racer)

      leader = racers[0]
      while leader.xcor() < finish:
          for racer in racers:
              racer.forward(randint(1, 12))
          leader = max(racers, key=Turtle.xcor)

      judge.teleport(0, 45)
      judge.write(
          f"{leader.pencolor()} wins!",
          align="center",
          font=("Arial", 18, "bold"),
      )
    expectedOutput: ''

  - id: koch-snowflake
    title: Koch snowflake
    summary: Set the depth to 0, then 1, then 2, to see how each edge grows a spike.
    code: |
      import turtle

      depth = 3


      def draw_edge(size, level):
          if level == 0:
              turtle.forward(size)
              return
          for angle in [60, -120, 60, 0]:
              draw_edge(size / 3, level - 1)
              turtle.left(angle)


      turtle.color("royal blue", "azure")
      turtle.pensize(2)
      turtle.begin_fill()
      for side in range(3):
          draw_edge(300, depth)
          turtle.right(120)
      turtle.end_fill()
      turtle.hideturtle()
    expectedOutput: ''

  - id: fractal-tree
    title: Fractal tree
    summary: Every run grows a new tree. Spread its branches, or turn the leaves to blossom.
    code: |
      import turtle
      from random import choice, uniform

      spread = 24
      leaves = ["sea green", "yellow green"]


      def draw_branch(size):
          if size < 14:
              turtle.dot(14, choice(leaves))
              return
          turtle.pensize(size / 8)
          turtle.forward(size)
          for turn in [spread, -spread]:
              shrink = uniform(0.68, 0.82)
              turtle.left(turn)
              draw_branch(size * shrink)
              turtle.right(turn)
          turtle.penup()
          turtle.backward(size)
          turtle.pendown()


      turtle.color("saddle brown")
      turtle.left(90)
      draw_branch(90)
      turtle.hideturtle()
    expectedOutput: ''
