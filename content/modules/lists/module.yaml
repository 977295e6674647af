order: 7
title: Lists
summary: Keep many values in order, and change them as you go.
level: intermediate
lessons:
  - id: creating-lists
    introduces: [list, list()]
  - id: changing-a-list
    introduces: [del, .append(), .insert(), .remove(), .pop(), .extend(), .choice(), .shuffle()]
  - id: aliases-and-copies
    introduces: [identity, .copy(), module:copy]
  - id: looping-over-lists
    introduces: [loop-unpacking, enumerate(), zip(), reversed()]
  - id: sort-split-and-join
    introduces: [sorted(), .sort(), .split(), .join()]
