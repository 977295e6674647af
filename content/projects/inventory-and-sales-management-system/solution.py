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
    total = price * quantity
    if quantity >= BULK_QUANTITY:
        total *= 1 - BULK_DISCOUNT
    return total.quantize(PENNY, rounding=ROUND_HALF_UP)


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
        for movement in self._ledger:
            stock[movement.product] += movement.stock_change
        return stock

    @contextmanager
    def _open_transaction(self) -> Iterator[None]:
        """Roll back new entries if the with block raises."""
        # Step 3: roll back on any exception.
        entry_count = len(self._ledger)
        try:
            yield
        except BaseException:
            del self._ledger[entry_count:]
            raise

    def _validate_item(self, product: str, quantity: int) -> None:
        """Raise ShopError if product or quantity is invalid."""
        if product not in self._prices:
            raise ShopError(f"No product is called {product}.\nTry stock.")
        validate_quantity(quantity)

    def receive_order(self, order: dict[str, int]) -> None:
        """Add all of order to the stock, or none of it."""
        # Step 4: record each delivery.
        with self._open_transaction():
            for product, quantity in order.items():
                self._validate_item(product, quantity)
                delivery = Movement(MovementKind.DELIVERY, product, quantity)
                self._ledger.append(delivery)

    def _sell_item(self, product: str, quantity: int) -> Movement:
        """Record and return a sale of quantity of product."""
        # Step 5: check stock, then record.
        self._validate_item(product, quantity)
        stock_count = self.count_stock()[product]
        if quantity > stock_count:
            raise ShopError(
                f"Not enough stock: {stock_count} x {product} left."
            )
        revenue = calculate_total(self._prices[product], quantity)
        sale = Movement(MovementKind.SALE, product, quantity, revenue)
        self._ledger.append(sale)
        return sale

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
    words = [word for word in words if word not in ("x", "and")]
    if not words or len(words) % 2 != 0:
        raise ShopError("Give pairs, like: 2 tea 1 mug")
    order: Counter[str] = Counter()
    for quantity_text, product in zip(words[::2], words[1::2]):
        try:
            quantity = int(quantity_text)
        except ValueError:
            raise ShopError("Use whole numbers, like: 2 tea") from None
        validate_quantity(quantity)
        order[product.rstrip(",")] += quantity
    return order


def format_sales(sales: list[Movement]) -> str:
    """Return a row for each of sales, then their total."""
    # Step 7: format the rows and total.
    if not sales:
        return "No sales yet."
    rows = [
        (f"{sale.quantity} x {sale.product}", sale.revenue) for sale in sales
    ]
    total = sum((sale.revenue for sale in sales), Decimal(0))
    rows.append(("Total (£)", total))
    return "\n".join(f"{label:<12}{amount:>10,.2f}" for label, amount in rows)


def format_stock(stock: dict[str, int]) -> str:
    """Return a row per product in stock, lowest first."""
    # Step 8: sort and flag low stock.
    lines = []
    for product, quantity in sorted(stock.items(), key=lambda row: row[1]):
        warning = " (reorder)" if quantity <= REORDER_LEVEL else ""
        lines.append(f"{product}: {quantity} in stock{warning}")
    return "\n".join(lines)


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
