# Word counter
print("End with an empty line.")
# Step 1: read the lines.
text = ""
while True:
    line = input("> ").strip()
    if line == "":
        break
    text += line.lower() + " "

# Step 2: remove the punctuation.
for mark in '.,!?:;()"“”':
    text = text.replace(mark, " ")
words = text.split()

# Step 3: count each word.
counts = {}
for word in words:
    counts[word] = counts.get(word, 0) + 1

# Step 4: rank the words.
groups = {}
for word, count in counts.items():
    group = groups.setdefault(count, [])
    group.append(word)
ranking = []
for count in sorted(groups, reverse=True):
    ranking.extend(sorted(groups[count]))

print("Words:", len(words))
print("Different:", len(counts))
# Step 5: draw the chart.
for word in ranking[:5]:
    bar = "#" * counts[word]
    print(f"{word:<10} {bar} {counts[word]}")
