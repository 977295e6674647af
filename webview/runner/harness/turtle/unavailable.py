"""The methods that need a window, an event loop or image files."""

from typing import NoReturn

from .errors import raise_unavailable, reject_handler, reject_image_file


class UnavailableTurtleMethods:
    def onclick(self, fun: object, btn: int = 1, add: object = None) -> None:
        reject_handler("onclick", fun)

    def onrelease(self, fun: object, btn: int = 1, add: object = None) -> None:
        reject_handler("onrelease", fun)

    def ondrag(self, fun: object, btn: int = 1, add: object = None) -> None:
        reject_handler("ondrag", fun)


class UnavailableScreenMethods:
    def listen(self, xdummy: object = None, ydummy: object = None) -> None:
        """Do nothing, so that the error names the call that binds a key."""

    def onkey(self, fun: object, key: str) -> None:
        reject_handler("onkey", fun)

    def onkeypress(self, fun: object, key: str | None = None) -> None:
        reject_handler("onkeypress", fun)

    def onkeyrelease(self, fun: object, key: str) -> None:
        reject_handler("onkeyrelease", fun)

    def onclick(self, fun: object, btn: int = 1, add: object = None) -> None:
        reject_handler("onclick", fun)

    def onscreenclick(
        self, fun: object, btn: int = 1, add: object = None
    ) -> None:
        reject_handler("onscreenclick", fun)

    def ontimer(self, fun: object, t: int = 0) -> None:
        reject_handler("ontimer", fun)

    def bgpic(self, picname: str | None = None) -> str | None:
        if picname not in (None, "nopic"):
            reject_image_file("bgpic()")
        return "nopic" if picname is None else None

    def save(self, filename: object, *, overwrite: bool = False) -> NoReturn:
        reject_image_file("save()")

    def getcanvas(self) -> NoReturn:
        raise_unavailable("getcanvas()", "a drawing cannot use tkinter")
