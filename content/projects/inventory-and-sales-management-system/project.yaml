order: 11
title: Inventory and sales management system
level: advanced
afterModuleId: advanced-python
summary: Run a shop's stock, sales and reports.
lessonIds: [dataclasses-and-enums, closures-and-decorators, context-managers, type-hints-and-tests]
overview: |
  You manage the school shop. You need to know your **inventory**, or **stock**: how many of each product you have. You also need to print receipts, and see what sells best.

  One rule makes it interesting. If a customer asks for three things and one is sold out, the whole sale must be cancelled, with nothing missing from the stock. You'll write a context manager for that, and a decorator that turns any function into a command.
steps:
  - title: Register the commands
    text: |
      `COMMANDS` is a dictionary from a word to a function. `@command("stock")` first calls `command`, and then applies the function that it returns, `register`, as the decorator.

      In `register`, store the function under `word`, which the closure remembers. Return the function unchanged. Run the program, and the four commands will appear in its first message.
    lessonIds: [closures-and-decorators, functions-as-values]
  - title: Show the stock
    text: |
      A product is low when its stock is `LOW_STOCK` or less. Finish the `is_low` property, and make `show_stock` print `low` after those products.
    lessonIds: [properties, f-strings]
  - title: Take from the stock
    text: |
      In `take_stock`, raise a `ShopError` if there aren't enough of the product. Say how many are left. Otherwise, subtract the quantity.

      The method returns a `SaleLine`, which records what was sold and what it cost.
    lessonIds: [raising-exceptions]
  - title: Undo a failed sale
    text: |
      Before the `yield` in `undo_on_error`, save every product's stock in a dictionary.

      Put the `yield` inside `try`. If a `ShopError` arrives, put each saved number back. Then use `raise` on its own, so that `main` still receives the exception.
    lessonIds: [context-managers, dict-and-set-comprehensions]
  - title: Sell a basket
    text: |
      `sell pen pen mug` becomes a `Counter` with two pens and one mug. In `sell_basket`, call `take_stock` for each product, inside `with self.undo_on_error()`.

      Add the lines to `self.sales` only after the block. To test it, type `sell pen mug mug mug mug`, then check that no pen has gone.
    lessonIds: [context-managers, collections]
  - title: Receive a delivery
    text: |
      `add mug 5` should add five mugs. Use `match` to check that there are exactly two words, and that the second has only digits. For anything else, raise a `ShopError` that shows an example.
    lessonIds: [unpacking, raising-exceptions]
  - title: Report the sales
    text: |
      Add up the money for each product in a `Counter`. Print the products with the highest first, and then the total.
    lessonIds: [collections]
explanation: |
  **A sale happens completely, or not at all.** Programmers call this a **transaction**. Banks use the same idea, so that money can't leave one account without reaching the other.

  **The decorator doesn't wrap anything.** It records the function, and returns it as it was. The list of commands and the help message both come from `COMMANDS`, so a new command never needs a change to `main`.

  **Every command has the same parameters.** Some of them don't use `words`. But because they all accept it, `main` can call any of them in the same way.

  **A sale remembers its own price.** `SaleLine` is frozen, and stores what the customer paid. If pens cost more tomorrow, today's report is still right.

  **Money is in pence.** Integers add up exactly. Only `format_row` turns them into pounds.
extensions:
  - title: Refuse an impossible product
    text: |
      Nothing stops a product from having a negative price. If a dataclass has a method called `__post_init__`, Python calls it straight after `__init__`, so it's a good place for checks.
    lessonIds: [dataclasses-and-enums, raising-exceptions]
    example:
      code: |
        from dataclasses import dataclass


        @dataclass
        class Product:
            pence: int
            stock: int

            def __post_init__(self) -> None:
                if self.pence <= 0:
                    raise ValueError("The price is too low.")


        try:
            Product(-50, 3)
        except ValueError as error:
            print(error)
      expectedOutput: |
        The price is too low.
  - title: Open again tomorrow
    text: |
      Save the products after each command, and load them at the start. `asdict`, from `dataclasses`, turns an object into a dictionary that JSON can store.
    lessonIds: [json-files]
    example:
      code: |
        import json
        from dataclasses import asdict, dataclass


        @dataclass
        class Product:
            pence: int
            stock: int


        text = json.dumps(asdict(Product(120, 20)))
        print(text)
        print(Product(**json.loads(text)))
      expectedOutput: |
        {"pence": 120, "stock": 20}
        Product(pence=120, stock=20)
  - title: Add a command of your own
    text: |
      Write `price pen 150` to change a price, or `refund mug` to take a product back. Each needs only one new function with `@command` above it.
    lessonIds: [closures-and-decorators]
runnable: true
sampleStdin: |
  sell pen pen mug
  sell pen mug mug mug
  stock
  add mug 5
  sell mug notebook
  report
  quit
expectedOutput: |
  You can type:
  stock, sell, add, report, quit

  > sell pen pen mug
  2 x pen         £2.40
  1 x mug         £6.00
  To pay          £8.40

  > sell pen mug mug mug
  Only 2 x mug left.

  > stock
  pen             £1.20   18
  notebook        £2.50    8
  mug             £6.00    2 low

  > add mug 5
  Now in stock: 7

  > sell mug notebook
  1 x mug         £6.00
  1 x notebook    £2.50
  To pay          £8.50

  > report
  mug            £12.00
  notebook        £2.50
  pen             £2.40
  All sales      £16.90

  > quit
  Goodbye!
invalidInputCases:
  - { stdin: "sell pen hat\nstock\nquit\n", expectedMessage: '£1.20   20' }
  - { stdin: "\nsell\nadd mug -1\nadd\nquit\n", expectedMessage: 'Try: add mug 5' }
