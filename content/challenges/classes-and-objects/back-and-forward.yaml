title: Back and forward
kind: write
difficulty: hard
lessonId: methods-and-self
estMinutes: 12
task: |
  Give a web browser its Back and Forward buttons.

  Define a class `Browser`. `Browser("home")` starts on that page, and its attribute `page` is always the page on the screen.

  - `open_page(page)` goes to a new page. Any pages that you could have gone forward to are forgotten.
  - `go_back()` moves one page back.
  - `go_forward()` undoes one move back.

  If there's no page to go back or forward to, nothing changes.

  Start on `home`, open `news` and `map`, and go back: `page` is now `"news"`.
solutionCode: |
  class Browser:
      def __init__(self, page):
          self.page = page
          self.behind = []
          self.ahead = []

      def open_page(self, page):
          self.behind.append(self.page)
          self.page = page
          self.ahead = []

      def go_back(self):
          if self.behind:
              self.ahead.append(self.page)
              self.page = self.behind.pop()

      def go_forward(self):
          if self.ahead:
              self.behind.append(self.page)
              self.page = self.ahead.pop()
solutionNote: Each button moves one page from one list to the other, so there is no index to keep right.
wrongAnswers:
  - code: |
      class Browser:
          def __init__(self, page):
              self.page = page
              self.behind = []
              self.ahead = []

          def open_page(self, page):
              self.behind.append(self.page)
              self.page = page

          def go_back(self):
              if self.behind:
                  self.ahead.append(self.page)
                  self.page = self.behind.pop()

          def go_forward(self):
              if self.ahead:
                  self.behind.append(self.page)
                  self.page = self.ahead.pop()
    message: After a new page is opened, Forward still leads to an old one. Those pages should be forgotten.
  - code: |
      class Browser:
          def __init__(self, page):
              self.page = page
              self.behind = []
              self.ahead = []

          def open_page(self, page):
              self.behind.append(self.page)
              self.page = page
              self.ahead = []

          def go_back(self):
              if self.behind:
                  self.ahead.append(self.page)
                  self.page = self.behind.pop()

          def go_forward(self):
              if self.ahead:
                  self.page = self.ahead.pop()
    message: Back goes wrong after Forward. The page that you leave by going forward has to be remembered too.
hints:
  - Apart from the current page, which two groups of pages does the browser have to remember?
  - Keep one list of the pages behind you and one of the pages ahead, each with the nearest page last.
  - To go back, append the current page to the pages ahead, and pop the new one from the pages behind. Forward does the opposite.
cases:
  - testCode: |
      tab = Browser("home")
      tab.open_page("news")
      tab.open_page("map")
      tab.go_back()
      tab.page
    expectedValue: '"news"'
  - testCode: |
      tab = Browser("home")
      tab.open_page("news")
      tab.go_back()
      tab.open_page("shop")
      tab.go_forward()
      tab.page
    expectedValue: '"shop"'
  - testCode: |
      tab = Browser("mail")
      tab.go_forward()
      tab.go_back()
      tab.page
    expectedValue: '"mail"'
    isHidden: true
  - testCode: |
      tab = Browser("home")
      tab.open_page("news")
      tab.open_page("map")
      for _ in range(3):
          tab.go_back()
          print(tab.page)
      for _ in range(3):
          tab.go_forward()
          print(tab.page)
      tab.go_back()
      print(tab.page)
    expectedOutput: "news\nhome\nhome\nnews\nmap\nmap\nnews"
    isHidden: true
  - testCode: |
      tab = Browser("home")
      tab.open_page("news")
      tab.go_back()
      tab.open_page("shop")
      tab.go_back()
      tab.page
    expectedValue: '"home"'
    isHidden: true
  - testCode: |
      tab = Browser("home")
      tab.open_page("news")
      other = Browser("mail")
      other.go_back()
      (tab.page, other.page)
    expectedValue: '("news", "mail")'
    isHidden: true
  - testCode: |
      tab = Browser("home")
      for page in ["news", "map", "news"]:
          tab.open_page(page)
      tab.go_back()
      tab.page
    expectedValue: '"map"'
    isHidden: true
  - testCode: |
      tab = Browser("home")
      tab.open_page("news")
      tab.open_page("map")
      tab.go_back()
      tab.go_back()
      tab.open_page("shop")
      tab.go_forward()
      print(tab.page)
      tab.go_back()
      print(tab.page)
    expectedOutput: "shop\nhome"
    isHidden: true
