order: 11
title: Inventory and sales management system
level: advanced
icon: warehouse
summary: Run a shop's stock, till and reports.
outputPreview: 'mug: 2 in stock (reorder)'
overview: |
  Run a shop that sells tea, mugs and jam. The program records deliveries, prints receipts, takes 10% off five or more of a product, and warns when stock is low. Every change goes into a **ledger**, a list of what happened.

  Suppose that an order is for tea and jam, and there is no jam. By the time you find out, the tea has been recorded as sold. The design idea is a **transaction**: a group of changes that either all happen or leave no trace.

  This solution is longer than the playground's 5,000 characters. To run it, copy it into `shop.py` on a computer and type `python3 shop.py`, or `py shop.py` on Windows.
lessonIds: [dataclasses-and-enums, properties, composition-and-interfaces, context-managers]
steps:
  - title: Price one line of a receipt
    text: |
      A discount makes fractions of a penny, so you must decide when and how to round. Five teas at £3.25, less 10%, come to £14.625. Rounding each tea first would give £14.65, so round once, at the end of the line.

      `quantize(PENNY)` rounds a `Decimal` to two places. By default a half goes to the even digit, giving £14.62. Pass `rounding=ROUND_HALF_UP` for the £14.63 that people expect.
    lessonIds: [floats-and-rounding, default-and-keyword-arguments]
  - title: Work out the stock
    text: |
      The shop stores no stock levels. Think of a bank statement: the balance is whatever the entries add up to.

      `dict.fromkeys` starts every product at zero, so that one which has never been delivered still appears. Then add each movement's `stock_change`. That property supplies the sign, so this loop does not need to know what kinds of movement exist. Only their names matter, so the enum lets `auto()` choose the values.
    lessonIds: [counting-and-grouping, properties]
  - title: Make changes reversible
    text: |
      What is the least that you must remember in order to go back? Entries are only ever added at the end, so the ledger's length is enough.

      Note the length, then `yield` to let the `with` block run. An exception in that block appears at your `yield`. Delete the new entries and **raise it again**, or the caller would believe that all went well. Catch `BaseException` here, so that even Ctrl+C cannot leave half an order.
    lessonIds: [context-managers, raising-exceptions, slicing]
  - title: Receive a delivery
    text: |
      Imagine that the last product in a long delivery is misspelt. If the others were kept, typing the corrected command would count them twice.

      Validate and record each item in a loop, and think about where `with` goes. Inside the loop, it would protect one item at a time. Around the loop, it protects the order.
    lessonIds: [context-managers, dataclasses-and-enums]
  - title: Sell one item
    text: |
      `sell_order` already opens a transaction, so you can think about a single item and raise as soon as anything is wrong. Say how many are left, so that the customer can change the order.

      Store the amount charged in the movement. Prices and discounts change, and last week's takings must not change with them.
    lessonIds: [methods-and-self, how-exceptions-travel]
  - title: Parse an order
    text: |
      In `2 tea 1 mug`, quantities are at the even indexes and products at the odd ones. Drop any `x` or `and` that was typed between them, and two slices and `zip` pair them up. Check the length first, since `zip` would silently drop a spare word.

      A product may appear twice. Add the quantities with a `Counter`, so that `3 tea 2 tea` earns the discount. Validate each one before adding, or a negative could hide inside a sensible total.
    lessonIds: [slicing, looping-over-lists, collections]
  - title: Print receipts and takings
    text: |
      A receipt lists the sales in one order. The sales report lists all of them. When two features differ only in their data, write one function and pass the data in.

      Build every row as a label and an amount, including the total, and then format them together so that the columns must line up. Add the rounded amounts, and the total always agrees with the rows above it.
    lessonIds: [list-comprehensions, f-strings]
  - title: Show what to reorder
    text: |
      A shopkeeper reads this report to decide what to buy. Sort by quantity so that the urgent products come first, and mark those at or below `REORDER_LEVEL`.

      Then use it to test the whole system. Show the stock, try a sale whose **second** item fails, and show the stock again. The two reports should be identical.
    lessonIds: [lambda-and-sort-keys, type-hints-and-tests]
explanation: |
  **An order is all or nothing.** In the sample, `sell 2 tea 1 jam` records the tea, fails on the jam and rolls back, so five teas remain. Databases call this **atomicity**. Any rule that you add to `_sell_item` later gets the same protection.

  **One ledger answers every question.** Stock and takings come from the same entries, so they cannot disagree, and you can always see how a figure came about. Entries are frozen: you would correct a mistake by adding another.

  **That choice has a cost.** `count_stock` reads the whole ledger for each item sold. For a small shop it is instant. With millions of entries, you would save the levels each night and replay only what came after.

  **There are two layers.** `Shop` knows the rules, and never reads or prints. The functions below it know about text, and never touch `_ledger`. A website could replace that second half and keep the first.

  **Earlier ideas come back.** Look for the to-do list's command loop, the expense tracker's exact money, and the library's own exception type. Large programs are mostly small ideas put together.

  **Take it further**

  - Add refunds as a third `MovementKind`.
  - Rank the products by revenue.
  - Save the ledger as JSON, and load it at the start.
  - Write a `unittest` case that proves a failed order changes nothing.
runnable: false
sampleStdin: |
  receive 10 tea 4 mug
  sell 5 tea 1 mug
  sell 2 tea 1 jam
  sell 1 mug
  stock
  sales
  quit
expectedOutput: |
  Commands:
    receive 10 tea 4 mug
    sell 2 tea 1 mug
    stock, sales, quit

  > receive 10 tea 4 mug
  Delivery recorded.

  > sell 5 tea 1 mug
  5 x tea          14.63
  1 x mug           7.50
  Total (£)        22.13

  > sell 2 tea 1 jam
  Not enough stock: 0 x jam left.
  Nothing was changed.

  > sell 1 mug
  1 x mug           7.50
  Total (£)         7.50

  > stock
  jam: 0 in stock (reorder)
  mug: 2 in stock (reorder)
  tea: 5 in stock

  > sales
  5 x tea          14.63
  1 x mug           7.50
  1 x mug           7.50
  Total (£)        29.63

  > quit

  Goodbye!
invalidInputCases:
  - { stdin: "\nsales\n", expectedMessage: No sales yet. }
  - { stdin: "sell\n", expectedMessage: Give pairs }
  - { stdin: "sell 2 tea mug\n", expectedMessage: Give pairs }
  - { stdin: "sell two tea\n", expectedMessage: Use whole numbers }
  - { stdin: "sell nan tea\n", expectedMessage: Use whole numbers }
  - { stdin: "receive inf tea\n", expectedMessage: Use whole numbers }
  - { stdin: "receive 12,5 tea\n", expectedMessage: Use whole numbers }
  - { stdin: "receive £1,200 tea\n", expectedMessage: Use whole numbers }
  - { stdin: "receive 5 tea -2 tea\n", expectedMessage: Quantities go from 1 to 999. }
  - { stdin: "receive 99999999999999 tea\n", expectedMessage: Quantities go from 1 to 999. }
  - { stdin: "sell 1 cake\n", expectedMessage: No product is called cake. }
  - { stdin: "receive 5 tea 1 cake\nstock\n", expectedMessage: 'tea: 0 in stock' }
  - { stdin: "receive 5 tea\nsell 2 tea 1 jam\nsales\n", expectedMessage: No sales yet. }
  - { stdin: "  RECEIVE  9  Tea \nsell 3 tea, 2 TEA\n", expectedMessage: '14.63' }
  - { stdin: "receive 2 x tea and 4 mug\nstock\n", expectedMessage: 'mug: 4 in stock' }
