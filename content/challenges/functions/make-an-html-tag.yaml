title: Make an HTML tag
kind: write
difficulty: easy
lessonId: args-and-kwargs
estMinutes: 7
task: |
  Return a piece of a web page, with any settings that the caller names.

  Web pages are written in HTML, where text sits between two tags: `<b>Hi</b>`. The first tag can hold settings, which are called attributes.

  Define `make_tag`. It takes the `tag`, the `text`, and then any keyword arguments. Each keyword argument adds a space and `name="value"` inside the first tag, in the order given. A value may be a string or a number.

  `make_tag("p", "Hi", id="top")` returns the string `<p id="top">Hi</p>`.
solutionCode: |
  def make_tag(tag, text, **attrs):
      start = tag
      for name, value in attrs.items():
          start += f' {name}="{value}"'
      return f"<{start}>{text}</{tag}>"
solutionNote: Each attribute brings its own space, so a tag with no attributes has no space to remove.
wrongAnswers:
  - code: |
      def make_tag(tag, text, **attrs):
          start = tag
          for name, value in attrs.items():
              start += f' {name}={value}'
          return f"<{start}>{text}</{tag}>"
    message: The values need double quotation marks around them. A string in single quotation marks can hold those.
  - code: |
      def make_tag(tag, text, **attrs):
          start = tag
          for name, value in attrs.items():
              start += f' {name}="{value}"'
          return f"<{start}>{text}</{start}>"
    message: The attributes appear in the closing tag too. That one holds only a slash and the tag's name.
  - code: |
      def make_tag(tag, text, **attrs):
          parts = []
          for name, value in attrs.items():
              parts.append(f'{name}="{value}"')
          joined = " ".join(parts)
          return f"<{tag} {joined}>{text}</{tag}>"
    message: A tag with no attributes has a space before its `>`. The space belongs to an attribute.
hints:
  - You can't know the attributes' names in advance. Which kind of parameter collects them all?
  - A parameter with two stars is a dictionary. Loop over its `items()`, and add to a string each time.
  - Write the f-string in single quotation marks, so that it can contain double ones.
cases:
  - { testCode: 'make_tag("p", "Hi", id="top")', expectedValue: '''<p id="top">Hi</p>''' }
  - { testCode: 'make_tag("b", "Sale")', expectedValue: '''<b>Sale</b>''' }
  - testCode: make_tag("a", "Map", title="Go", href="/m")
    expectedValue: '''<a title="Go" href="/m">Map</a>'''
    isHidden: true
  - testCode: make_tag("td", "", colspan=2)
    expectedValue: '''<td colspan="2"></td>'''
    isHidden: true
