"""Track stock and sales in an append-only ledger."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import Enum, auto

PENNY = Decimal("0.01")
BULK_QUANTITY = 5
BULK_DISCOUNT = Decimal("0.10")
REORDER_LEVEL = 3
MAX_QUANTITY = 999
PRICES = {
    "tea": Decimal("3.25"),
    "mug": Decimal("7.50"),
    "jam": Decimal("2.80"),
}
HELP = """Commands:
  receive 10 tea 4 mug
  sell 2 tea 1 mug
  stock, sales, quit"""


# Domain layer: no input or output.


class ShopError(Exception):
    """A rejected request, with a message for the user."""


class MovementKind(Enum):
    """The cause of a change in stock."""

    DELIVERY = auto()
    SALE = auto()


@dataclass(frozen=True)
class Movement:
    """A ledger entry. quantity is always positive."""

    kind: MovementKind
    product: str
    quantity: int
    revenue: Decimal = Decimal(0)

    @property
    def stock_change(self) -> int:
        """The quantity, negated for a sale."""
        if self.kind is MovementKind.SALE:
            return -self.quantity
        return self.quantity


def calculate_total(price: Decimal, quantity: int) -> Decimal:
    """Return price times quantity, less any discount."""
    # Step 1: discount, then round once.
    return price


class Shop:
    """A price list and a ledger of stock movements."""

    def __init__(self, prices: dict[str, Decimal]) -> None:
        """Start with a copy of prices and no stock."""
        self._prices = dict(prices)
        self._ledger: list[Movement] = []

    def count_stock(self) -> dict[str, int]:
        """Map each product to its quantity in stock."""
        stock = dict.fromkeys(self._prices, 0)
        # Step 2: replay the ledger.
        return stock

    @contextmanager
    def _open_transaction(self) -> Iterator[None]:
        """Roll back new entries if the with block raises."""
        # Step 3: roll back on any exception.
        yield

    def _validate_item(self, product: str, quantity: int) -> None:
        """Raise ShopError if product or quantity is invalid."""
        if product not in self._prices:
            raise ShopError(f"No product is called {product}.\nTry stock.")
        validate_quantity(quantity)

    def receive_order(self, order: dict[str, int]) -> None:
        """Add all of order to the stock, or none of it."""
        # Step 4: record each delivery.

    def _sell_item(self, product: str, quantity: int) -> Movement:
        """Record and return a sale of quantity of product."""
        # Step 5: check stock, then record.
        return Movement(MovementKind.SALE, product, quantity)

    def sell_order(self, order: dict[str, int]) -> list[Movement]:
        """Sell all of order, or none of it."""
        sales = []
        with self._open_transaction():
            for product, quantity in order.items():
                sales.append(self._sell_item(product, quantity))
        return sales

    def list_sales(self) -> list[Movement]:
        """Return every sale, oldest first."""
        return [
            movement
            for movement in self._ledger
            if movement.kind is MovementKind.SALE
        ]


def validate_quantity(quantity: int) -> None:
    """Raise ShopError if quantity is out of range."""
    if not 1 <= quantity <= MAX_QUANTITY:
        raise ShopError(f"Quantities go from 1 to {MAX_QUANTITY}.")


# Interface layer: parsing and formatting.


def parse_order(words: list[str]) -> dict[str, int]:
    """Parse words as alternating quantities and products."""
    # Step 6: pair words and merge repeats.
    return {}


def format_sales(sales: list[Movement]) -> str:
    """Return a row for each of sales, then their total."""
    # Step 7: format the rows and total.
    return "No sales yet."


def format_stock(stock: dict[str, int]) -> str:
    """Return a row per product in stock, lowest first."""
    # Step 8: sort and flag low stock.
    return str(stock)


def run_command(shop: Shop, line: str) -> str:
    """Apply the command in line to shop; return the reply."""
    match line.lower().split():
        case ["receive", *words]:
            shop.receive_order(parse_order(words))
            return "Delivery recorded."
        case ["sell", *words]:
            return format_sales(shop.sell_order(parse_order(words)))
        case ["stock"]:
            return format_stock(shop.count_stock())
        case ["sales"]:
            return format_sales(shop.list_sales())
        case _:
            return HELP


def main() -> None:
    """Run commands until quit or the end of input."""
    shop = Shop(PRICES)
    print(HELP)
    while True:
        try:
            line = input("\n> ")
            if line.strip().lower() == "quit":
                break
            print(run_command(shop, line))
        except ShopError as error:
            print(f"{error}\nNothing was changed.")
        except EOFError:
            break
    print("\nGoodbye!")


if __name__ == "__main__":
    main()
