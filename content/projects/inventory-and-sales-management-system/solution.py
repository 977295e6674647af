# Inventory and sales management system
from collections import Counter
from contextlib import contextmanager
from dataclasses import dataclass

LOW_STOCK = 2
COMMANDS = {}


def command(word: str):
    """Make a decorator that registers a command."""

    def register(function):
        # Step 1: register the command.
        COMMANDS[word] = function
        return function

    return register


class ShopError(Exception):
    """A request that the shop must refuse."""


@dataclass
class Product:
    pence: int
    stock: int

    @property
    def is_low(self) -> bool:
        # Step 2: compare with LOW_STOCK.
        return self.stock <= LOW_STOCK


@dataclass(frozen=True)
class SaleLine:
    name: str
    quantity: int
    pence: int


class Shop:
    def __init__(self, products: dict[str, Product]):
        self.products = products
        self.sales: list[SaleLine] = []

    def find_product(self, name: str) -> Product:
        if name not in self.products:
            raise ShopError(f"We don't sell {name}.")
        return self.products[name]

    def take_stock(self, name: str, count: int) -> SaleLine:
        product = self.find_product(name)
        # Step 3: take from the stock.
        if count > product.stock:
            left = product.stock
            raise ShopError(f"Only {left} x {name} left.")
        product.stock -= count
        return SaleLine(name, count, product.pence * count)

    @contextmanager
    def undo_on_error(self):
        # Step 4: undo a failed sale.
        saved = {
            name: product.stock
            for name, product in self.products.items()
        }
        try:
            yield
        except ShopError:
            for name, stock in saved.items():
                self.products[name].stock = stock
            raise

    def sell_basket(self, basket: dict) -> list[SaleLine]:
        lines = []
        # Step 5: sell a basket.
        with self.undo_on_error():
            for name, count in basket.items():
                lines.append(self.take_stock(name, count))
        self.sales.extend(lines)
        return lines


def format_row(label: str, pence: int) -> str:
    money = f"£{pence / 100:,.2f}"
    return f"{label:<13}{money:>8}"


@command("stock")
def show_stock(shop: Shop, words: list[str]) -> None:
    for name, product in shop.products.items():
        row = format_row(name, product.pence)
        # Step 2: mark the low products.
        note = " low" if product.is_low else ""
        print(f"{row}{product.stock:>5}{note}")


@command("sell")
def sell_products(shop: Shop, words: list[str]) -> None:
    if not words:
        raise ShopError("Try: sell pen pen mug")
    lines = shop.sell_basket(Counter(words))
    for line in lines:
        label = f"{line.quantity} x {line.name}"
        print(format_row(label, line.pence))
    total = sum(line.pence for line in lines)
    print(format_row("To pay", total))


@command("add")
def add_stock(shop: Shop, words: list[str]) -> None:
    # Step 6: receive a delivery.
    match words:
        case [name, count] if count.isdigit():
            product = shop.find_product(name)
            product.stock += int(count)
            print(f"Now in stock: {product.stock}")
        case _:
            raise ShopError("Try: add mug 5")


@command("report")
def show_report(shop: Shop, words: list[str]) -> None:
    totals = Counter()
    # Step 7: report the sales.
    for line in shop.sales:
        totals[line.name] += line.pence
    for name, pence in totals.most_common():
        print(format_row(name, pence))
    print(format_row("All sales", sum(totals.values())))


def show_help() -> None:
    print("You can type:")
    print(*COMMANDS, "quit", sep=", ")


def main() -> None:
    products = {
        "pen": Product(pence=120, stock=20),
        "notebook": Product(pence=250, stock=8),
        "mug": Product(pence=600, stock=3),
    }
    shop = Shop(products)
    show_help()
    while True:
        match input("\n> ").lower().split():
            case ["quit"]:
                break
            case [word, *words] if word in COMMANDS:
                try:
                    COMMANDS[word](shop, words)
                except ShopError as error:
                    print(error)
            case _:
                show_help()
    print("Goodbye!")


if __name__ == "__main__":
    main()
