order: 9
title: Dictionaries
summary: Look values up by key, count things and model real data.
level: intermediate
lessons:
  - id: keys-and-values
    introduces: [dict, dict(), .get()]
  - id: updating-a-dictionary
    introduces: [.update()]
  - id: looping-over-dictionaries
    introduces: [.keys(), .values(), .items()]
  - id: counting-and-grouping
    introduces: [.setdefault()]
  - id: nested-data
