# Word counter
print("End with an empty line.")
# Step 1: read the lines.
text = "rain, rain, go away!"

# Step 2: remove the punctuation.
words = text.split()

# Step 3: count each word.
counts = {}

# Step 4: rank the words.
groups = {}
ranking = []

print("Words:", len(words))
print("Different:", len(counts))
# Step 5: draw the chart.
