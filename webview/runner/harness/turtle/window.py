"""The methods of the screen that concern its window on a desktop."""

from .canvas import canvas, encode_points

_MONITOR_WIDTH = 1920
_MONITOR_HEIGHT = 1080
_DEFAULT_WIDTH_RATIO = 0.5
_DEFAULT_HEIGHT_RATIO = 0.75
_MAX_TITLE_LENGTH = 60


def _convert_to_pixels(size: float, monitor_size: int) -> int:
    """A float `size` of at most 1 is a fraction of `monitor_size`."""
    is_ratio = isinstance(size, float) and 0 <= size <= 1
    return int(size * monitor_size if is_ratio else size)


class Window:
    _width = _convert_to_pixels(_DEFAULT_WIDTH_RATIO, _MONITOR_WIDTH)
    _height = _convert_to_pixels(_DEFAULT_HEIGHT_RATIO, _MONITOR_HEIGHT)

    def setup(
        self,
        width: float = _DEFAULT_WIDTH_RATIO,
        height: float = _DEFAULT_HEIGHT_RATIO,
        startx: float | None = None,
        starty: float | None = None,
    ) -> None:
        self._width = _convert_to_pixels(width, _MONITOR_WIDTH)
        self._height = _convert_to_pixels(height, _MONITOR_HEIGHT)
        x, y = self._width / 2, self._height / 2
        canvas.report_command("window", *encode_points([(-x, -y), (x, y)]))

    def window_width(self) -> int:
        return self._width

    def window_height(self) -> int:
        return self._height

    def title(self, titlestring: object) -> None:
        title = " ".join(str(titlestring).split())
        canvas.report_command("title", title[:_MAX_TITLE_LENGTH])

    def mainloop(self) -> None:
        """Return at once: the drawing stays after the program ends."""

    bye = exitonclick = mainloop
