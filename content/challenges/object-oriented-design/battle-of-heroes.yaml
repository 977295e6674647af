title: Battle of heroes
kind: build
difficulty: hard
lessonId: overriding-and-super
estMinutes: 22
task: |
  Build three kinds of hero, and let two of them fight in turns.

  `Hero(name, health)` stores both as attributes. Its `make_attack()` returns the damage that it does, `3`. Its `take_hit(damage)` subtracts from `health`, which never goes below `0`.

  Two subclasses are created in the same way:

  - A `Knight` has armour, and takes 1 less damage from every hit.
  - A `Wizard` does `2` damage, but `8` on every third attack that this wizard makes.

  Define `run_battle(first, second)`. The heroes attack each other in turn, starting with `first`, until one has no health left. It returns the winner's name.

  If `Hero("Al", 7)` attacks `Hero("Bo", 7)` first, Al wins with `1` health left.
solutionCode: |
  class Hero:
      def __init__(self, name, health):
          self.name = name
          self.health = health

      def make_attack(self):
          return 3

      def take_hit(self, damage):
          left = self.health - damage
          self.health = max(left, 0)


  class Knight(Hero):
      def take_hit(self, damage):
          super().take_hit(damage - 1)


  class Wizard(Hero):
      def __init__(self, name, health):
          super().__init__(name, health)
          self.attacks = 0

      def make_attack(self):
          self.attacks += 1
          if self.attacks % 3 == 0:
              return 8
          return 2


  def run_battle(first, second):
      while True:
          damage = first.make_attack()
          second.take_hit(damage)
          if second.health == 0:
              return first.name
          first, second = second, first
solutionNote: The battle never asks what kind of hero it has, so a new kind needs only a new subclass.
wrongAnswers:
  - code: |
      class Hero:
          def __init__(self, name, health):
              self.name = name
              self.health = health

          def make_attack(self):
              return 3

          def take_hit(self, damage):
              left = self.health - damage
              self.health = max(left, 0)


      class Knight(Hero):
          def take_hit(self, damage):
              super().take_hit(damage - 1)


      class Wizard(Hero):
          def __init__(self, name, health):
              super().__init__(name, health)
              self.attacks = 0

          def make_attack(self):
              self.attacks += 1
              if self.attacks == 3:
                  return 8
              return 2


      def run_battle(first, second):
          while True:
              damage = first.make_attack()
              second.take_hit(damage)
              if second.health == 0:
                  return first.name
              first, second = second, first
    message: A wizard's strong attack comes only once. The sixth attack is a strong one too.
  - code: |
      class Hero:
          def __init__(self, name, health):
              self.name = name
              self.health = health

          def make_attack(self):
              return 3

          def take_hit(self, damage):
              left = self.health - damage
              self.health = left


      class Knight(Hero):
          def take_hit(self, damage):
              super().take_hit(damage - 1)


      class Wizard(Hero):
          def __init__(self, name, health):
              super().__init__(name, health)
              self.attacks = 0

          def make_attack(self):
              self.attacks += 1
              if self.attacks % 3 == 0:
                  return 8
              return 2


      def run_battle(first, second):
          while True:
              damage = first.make_attack()
              second.take_hit(damage)
              if second.health <= 0:
                  return first.name
              first, second = second, first
    message: The right hero wins, but a big hit leaves a health below 0.
hints:
  - Write `Hero` and `run_battle` first. Then ask which one method is different in each subclass.
  - The knight can pass a smaller number to `super().take_hit()`. The wizard needs an attribute that counts its attacks.
  - In the battle loop, let `first` hit `second`. If `second` still has some health, swap the two names and repeat.
cases:
  - testCode: |
      al, bo = Hero("Al", 7), Hero("Bo", 7)
      winner = run_battle(al, bo)
      (winner, al.health, bo.health)
    expectedValue: '("Al", 1, 0)'
  - testCode: |
      zed = Wizard("Zed", 9)
      [zed.make_attack() for _ in range(6)]
    expectedValue: '[2, 2, 8, 2, 2, 8]'
  - testCode: |
      kay = Knight("Kay", 10)
      kay.take_hit(4)
      kay.health
    expectedValue: '7'
  - testCode: |
      kay = Knight("Kay", 8)
      zed = Wizard("Zed", 10)
      winner = run_battle(kay, zed)
      (winner, kay.health, zed.health)
    expectedValue: '("Zed", 0, 1)'
    isHidden: true
  - testCode: |
      zed, ivy = Wizard("Zed", 5), Wizard("Ivy", 5)
      (run_battle(zed, ivy), zed.health)
    expectedValue: '("Zed", 1)'
    isHidden: true
  - testCode: '(issubclass(Knight, Hero), issubclass(Wizard, Hero))'
    expectedValue: '(True, True)'
    isHidden: true
  - testCode: |
      al, kay = Hero("Al", 2), Knight("Kay", 2)
      al.take_hit(8)
      kay.take_hit(8)
      (al.health, kay.health)
    expectedValue: '(0, 0)'
    isHidden: true
equivalentMutants:
  - from: self.attacks += 1
    to: self.attacks -= 1
    reason: Counting down also reaches a multiple of 3 on every third attack.
  - from: self.attacks += 1
    to: self.attacks += 2
    reason: Counting in twos also reaches a multiple of 3 on every third attack.
