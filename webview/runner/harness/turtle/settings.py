"""The options of the screen that every turtle reads."""


class Settings:
    mode = "standard"
    color_mode: float = 1.0
    # Canvas pixels for one unit of x and of y.
    scale = (1.0, 1.0)
    # The argument of `tracer`. Only 1 shows each move at the turtle's speed.
    tracer_interval = 1
    # True from the first `update` after `tracer(0)`.
    is_drawing_frames = False


settings = Settings()
