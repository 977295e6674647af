id: guard-the-star-rating
title: Guard the star rating
estMinutes: 5
task: |
  Use a property to keep a rating from 1 to 5.

  A review has from 1 to 5 stars. Turn `stars` into a property that raises `ValueError` for a number outside that range, both when a review is created and when it is changed later. A refused change must leave the old rating as it was.
starterCode: |
  class Review:
      def __init__(self, stars):
          self.stars = stars
solutionCode: |
  class Review:
      def __init__(self, stars):
          self.stars = stars

      @property
      def stars(self):
          return self._stars

      @stars.setter
      def stars(self, value):
          if not 1 <= value <= 5:
              raise ValueError("1 to 5")
          self._stars = value
solutionNote: '`__init__` assigns through the setter, so the rule is written once and always applies.'
wrongAnswers:
  - code: |
      class Review:
          def __init__(self, stars):
              if not 1 <= stars <= 5:
                  raise ValueError("1 to 5")
              self.stars = stars
    message: A new review is checked, but a later change isn't. `__init__` runs only once, when the review is created.
  - code: |
      class Review:
          def __init__(self, stars):
              self._stars = stars

          @property
          def stars(self):
              return self._stars

          @stars.setter
          def stars(self, value):
              if not 1 <= value <= 5:
                  raise ValueError("1 to 5")
              self._stars = value
    message: A later change is checked, but a new review isn't. `__init__` stores its value without going through the setter.
  - code: |
      class Review:
          def __init__(self, stars):
              self.stars = stars

          @property
          def stars(self):
              return self._stars

          @stars.setter
          def stars(self, value):
              self._stars = value
              if not 1 <= value <= 5:
                  raise ValueError("1 to 5")
    message: A refused rating is stored anyway. The old one has gone before the exception is raised.
distractorLines:
  - '    @property.setter'
hints:
  - Leave `__init__` as it is. Its assignment will go through your setter.
  - Write a getter under `@property` that returns `self._stars`.
  - Under `@stars.setter`, check the value first and store it in `self._stars` afterwards.
cases:
  - testCode: |
      review = Review(1)
      review.stars = 5
      review.stars
    expectedValue: '5'
  - testCode: Review(0)
    expectedError: ValueError
  - testCode: |
      review = Review(4)
      review.stars = 6
    expectedError: ValueError
  - testCode: |
      review = Review(3)
      try:
          review.stars = 9
      except ValueError:
          pass
      review.stars
    expectedValue: '3'
  - { testCode: '(Review(1).stars, Review(5).stars)', expectedValue: '(1, 5)', isHidden: true }
  - { testCode: 'Review(-1)', expectedError: ValueError, isHidden: true }
  - { testCode: 'Review(6)', expectedError: ValueError, isHidden: true }
  - testCode: |
      review = Review(2)
      review.stars = 0
    expectedError: ValueError
    isHidden: true
  - testCode: |
      good, poor = Review(4), Review(2)
      (good.stars, poor.stars)
    expectedValue: '(4, 2)'
    isHidden: true
  - { description: 'Uses a property', requiresAnyOf: [property()] }
