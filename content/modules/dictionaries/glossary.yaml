- id: dictionary
  term: Dictionary
  definition: A mutable collection of pairs, in which you look up a key to find its value. It keeps its keys in the order in which they were added.
  lessonId: keys-and-values
  aliases: [dict, '{}', hashmap, hash table, map, associative array]
  code: |
    menu = {"tea": 2, "soup": 5}
    print(menu["soup"])
  expectedOutput: '5'
- id: dictionary-key
  term: Key
  definition: What you look up in a dictionary. Each key appears only once and must be hashable. `in` tests whether a key exists.
  lessonId: keys-and-values
  aliases: [lookup, containsKey, has_key]
  code: |
    menu = {"tea": 2}
    print("tea" in menu, 2 in menu)
  expectedOutput: True False
- id: key-value-pair
  term: Key-value pair
  definition: One key of a dictionary together with its value, written with a colon between them. `len` counts a dictionary's pairs.
  lessonId: keys-and-values
  aliases: [entry, 'key: value']
- id: key-error
  term: KeyError
  definition: The error caused by looking up a key that a dictionary does not have. The `get` method returns a default instead.
  lessonId: keys-and-values
  aliases: [missing key, key not found, get, getOrDefault]
  code: |
    offers = {"soup": 20}
    print(offers.get("tea", 0))
  expectedOutput: '0'
- id: dictionary-update
  term: update
  definition: A dictionary method that assigns every pair of another dictionary. It adds new keys and overwrites the values of existing ones.
  lessonId: updating-a-dictionary
  aliases: [merge dictionaries, overwrite, putAll]
  code: |
    prices = {"fig": 60}
    prices.update({"fig": 55, "yam": 90})
    print(prices)
  expectedOutput: "{'fig': 55, 'yam': 90}"
- id: dictionary-view
  term: View
  definition: What a dictionary's `keys`, `values` and `items` methods return. A view is not a copy, so it always shows the dictionary as it is now.
  lessonId: looping-over-dictionaries
  aliases: [keys, values, items, entries, entrySet, dict_keys]
  code: |
    tips = {"Fri": 10}
    days = tips.keys()
    tips["Sat"] = 15
    print(list(days))
  expectedOutput: "['Fri', 'Sat']"
- id: tally
  term: Tally
  definition: A dictionary whose values count how often each key has been seen.
  lessonId: counting-and-grouping
  aliases: [frequency table, histogram, count occurrences]
  code: |
    tally = {}
    for pet in ["cat", "dog", "cat"]:
        tally[pet] = tally.get(pet, 0) + 1
    print(tally)
  expectedOutput: "{'cat': 2, 'dog': 1}"
- id: grouping
  term: Grouping
  definition: Collecting items in a dictionary that has a list for each key. `setdefault` creates each list when it is first needed.
  lessonId: counting-and-grouping
  aliases: [setdefault, group by, multimap]
  code: |
    fans = {}
    group = fans.setdefault("cat", [])
    group.append("Jo")
    print(fans)
  expectedOutput: "{'cat': ['Jo']}"
- id: record
  term: Record
  definition: A group of facts about one thing, often stored as a dictionary with a key for each fact.
  lessonId: nested-data
  aliases: [struct, object literal]
  code: |
    stop = {"town": "Oban", "nights": 2}
    print(stop["town"])
  expectedOutput: Oban
- id: nested-data
  term: Nested data
  definition: Collections inside other collections. To reach an inner value, write one pair of square brackets for each level, from the outside in.
  lessonId: nested-data
  aliases: ['[][]', 2D array, matrix, list of lists, nested dictionary]
  code: |
    week = {"Mon": ["maths", "art"]}
    print(week["Mon"][1])
  expectedOutput: art
