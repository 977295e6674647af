"""Chart the most common words in a text."""

import string

END_MARKER = "/end"
PUNCTUATION = string.punctuation + "‘“”–"
ROW_COUNT = 5
MAX_BAR_WIDTH = 12


def read_text() -> str:
    """Read lines until END_MARKER or the end of input."""
    # Step 1: collect the lines.
    lines = []
    while True:
        try:
            line = input("> ")
        except EOFError:
            break
        if line.strip().lower() == END_MARKER:
            break
        lines.append(line)
    return "\n".join(lines)


def split_words(text: str) -> list[str]:
    """Return the words of text, normalised to lower case."""
    # Step 2: normalise and split.
    text = text.lower().replace("’", "'")
    for separator in ("—", "--", "…", "..."):
        text = text.replace(separator, " ")
    words = []
    for token in text.split():
        word = token.strip(PUNCTUATION)
        if word:
            words.append(word)
    return words


def count_words(words: list[str]) -> dict[str, int]:
    """Map each of words to its number of occurrences."""
    counts: dict[str, int] = {}
    # Step 3: count in one pass.
    for word in words:
        counts[word] = counts.get(word, 0) + 1
    return counts


def rank_words(counts: dict[str, int]) -> list[str]:
    """Sort words by descending count, then alphabetically."""
    # Step 4: sort with a two-part key.
    return sorted(counts, key=lambda word: (-counts[word], word))


def format_bar(count: int, max_count: int) -> str:
    """Return a bar for count, scaled so max_count fits."""
    # Step 5: scale the bar.
    scale = min(1, MAX_BAR_WIDTH / max_count)
    return "#" * max(1, round(count * scale))


def print_chart(counts: dict[str, int]) -> None:
    """Print the top words. counts must not be empty."""
    # Step 6: print aligned rows.
    top_words = rank_words(counts)[:ROW_COUNT]
    max_count = counts[top_words[0]]
    width = len(max(top_words, key=len))
    for word in top_words:
        bar = format_bar(counts[word], max_count)
        print(f"{word:<{width}}  {bar} {counts[word]}")


def main() -> None:
    """Read a text and print its statistics."""
    print(f"Type some text, then a line: {END_MARKER}")
    words = split_words(read_text())
    if not words:
        print("\nThere are no words to count.")
        return
    counts = count_words(words)
    print(f"\nWords: {len(words)}")
    print(f"Different words: {len(counts)}\n")
    print_chart(counts)


if __name__ == "__main__":
    main()
