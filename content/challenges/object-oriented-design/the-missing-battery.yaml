title: The missing battery
kind: debug
difficulty: easy
lessonId: overriding-and-super
estMinutes: 4
task: |
  Fix the camera drone that fails as soon as it takes a photo.

  A new `Drone` has a name and a full battery. A `CameraDrone` should have both too, and each photo uses 5 of the battery. After one photo, `photos` should be `1` and `battery` should be `95`. Instead, there's an `AttributeError`.

  Leave `Drone` as it is. Your repair must still work if `Drone` later sets up its objects differently.
starterCode: |
  class Drone:
      def __init__(self, name):
          self.name = name
          self.battery = 100


  class CameraDrone(Drone):
      def __init__(self, name):
          self.name = name
          self.photos = 0

      def take_photo(self):
          self.battery -= 5
          self.photos += 1
solutionCode: |
  class Drone:
      def __init__(self, name):
          self.name = name
          self.battery = 100


  class CameraDrone(Drone):
      def __init__(self, name):
          super().__init__(name)
          self.photos = 0

      def take_photo(self):
          self.battery -= 5
          self.photos += 1
solutionNote: The base class sets up its own attributes, so the subclass adds only what is new.
wrongAnswers:
  - code: |
      class Drone:
          def __init__(self, name):
              self.name = name
              self.battery = 100


      class CameraDrone(Drone):
          def __init__(self, name):
              self.name = name
              self.photos = 0

          def take_photo(self):
              self.battery -= 5
              self.photos += 1
    message: A camera drone still has no `battery`. A subclass's `__init__` replaces the inherited one, which then never runs.
  - code: |
      class Drone:
          def __init__(self, name):
              self.name = name
              self.battery = 100


      class CameraDrone(Drone):
          def __init__(self, name):
              self.name = name
              self.battery = 100
              self.photos = 0

          def take_photo(self):
              self.battery -= 5
              self.photos += 1
    message: It works today, but only by repeating what `Drone` does. When `Drone` changes, a camera drone doesn't follow.
hints:
  - Which line creates `battery`? Does that line run for a `CameraDrone`?
  - The subclass's `__init__` can call the inherited one through `super()`, and pass the name on.
cases:
  - testCode: |
      drone = CameraDrone("Bee")
      drone.take_photo()
      (drone.photos, drone.battery)
    expectedValue: '(1, 95)'
  - { testCode: 'CameraDrone("Owl").name', expectedValue: '"Owl"' }
  - testCode: |
      # Give Drone a bigger battery.
      def set_up(self, name):
          self.name = name
          self.battery = 200
      Drone.__init__ = set_up
      CameraDrone("Bee").battery
    expectedValue: '200'
    isHidden: true
  - testCode: |
      # Give Drone a new attribute.
      def set_up(self, name):
          self.name = name
          self.battery = 100
          self.speed = 8
      Drone.__init__ = set_up
      CameraDrone("Bee").speed
    expectedValue: '8'
    isHidden: true
