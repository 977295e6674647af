order: 14
title: Files
summary: Save data and read it back as text, CSV and JSON.
level: advanced
lessons:
  - id: writing-and-reading-files
    introduces: [open(), .readline(), .seek()]
  - id: with-and-file-modes
    introduces: [with]
  - id: paths-with-pathlib
    introduces: [module:pathlib]
  - id: csv-files
    introduces: [module:csv]
  - id: json-files
    introduces: [module:json]
