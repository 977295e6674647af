id: create-a-parcel
title: Create a parcel
estMinutes: 3
task: |
  Define a `Parcel` class, and a function that makes parcels.

  A post office needs a type for its parcels. Define a class called `Parcel`. Then finish `create_parcel` so that each call returns a new instance, with the two arguments stored in attributes called `town` and `grams`.
starterCode: |
  # Define the Parcel class here.


  def create_parcel(town, grams):
      pass
solutionCode: |
  class Parcel:
      pass


  def create_parcel(town, grams):
      parcel = Parcel()
      parcel.town = town
      parcel.grams = grams
      return parcel
solutionNote: Each call creates a new instance, so every parcel keeps its own town and weight.
wrongAnswers:
  - code: |
      class Parcel:
          pass


      def create_parcel(town, grams):
          parcel = Parcel
          parcel.town = town
          parcel.grams = grams
          return parcel
    message: "Every parcel is the same object: the class itself. A class's name alone doesn't create an instance."
  - code: |
      class Parcel:
          pass


      def create_parcel(town, grams):
          parcel = Parcel()
          Parcel.town = town
          Parcel.grams = grams
          return parcel
    message: Creating a second parcel changes the first one. Each town and weight has to be stored on an instance of its own.
distractorLines:
  - '    parcel = Parcel'
hints:
  - The class needs only `pass` in its block. The function does the rest.
  - Inside the function, call `Parcel()` and give the new instance a name, such as `parcel`.
  - Assign to `parcel.town` and `parcel.grams`, then return `parcel`.
cases:
  - testCode: |
      box = create_parcel("Hull", 750)
      (box.town, box.grams)
    expectedValue: '("Hull", 750)'
  - testCode: |
      box = create_parcel("Bath", 90)
      isinstance(box, Parcel)
    expectedValue: 'True'
  - testCode: |
      box = create_parcel("Ayr", 200)
      tube = create_parcel("Ely", 45)
      (box.grams, tube.grams)
    expectedValue: (200, 45)
  - testCode: |
      box = create_parcel("Ayr", 200)
      tube = create_parcel("Ely", 45)
      (box.town, tube.town)
    expectedValue: '("Ayr", "Ely")'
    isHidden: true
