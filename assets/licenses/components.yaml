# Software that ships in the app and is not an npm package.
# The text is texts/<license>.txt unless `textName` names another file there.

# Compiled into Pyodide
- { name: Python, license: Python-2.0 }
- name: Python's incorporated software
  license: Expat, libffi, libmpdec, zlib and others
  textName: python-incorporated
- { name: bzip2, license: bzip2-1.0.6 }
- { name: Emscripten, license: MIT, copyright: Emscripten authors }
- { name: HACL*, license: MIT, copyright: 'INRIA, CMU, Microsoft and contributors' }
- { name: LLVM runtime libraries, license: Apache-2.0 }
- { name: mimalloc, license: MIT, copyright: '2018-2023, Microsoft Research, Daan Leijen' }
- { name: musl, license: MIT, copyright: 2005-2020 Rich Felker and contributors }
- { name: SQLite, license: Public domain, textName: blessing }
- { name: XZ Utils, license: 0BSD }
- { name: Zstandard, license: BSD-3-Clause, copyright: &meta 'Meta Platforms, Inc. and affiliates' }

# Linked by React Native
- { name: Boost, license: BSL-1.0 }
- { name: double-conversion, license: BSD-3-Clause, copyright: 2006-2012 The V8 project authors }
- { name: fast_float, license: MIT, copyright: The fast_float authors }
- { name: fmt, license: MIT, copyright: Victor Zverovich and contributors }
- { name: 'Folly, fbjni and SoLoader', license: Apache-2.0, copyright: *meta }
- { name: glog, license: BSD-3-Clause, copyright: 2008 Google Inc. }
- { name: 'Hermes, Yoga and Fresco', license: MIT, copyright: *meta }

# Gradle and CocoaPods dependencies of the native modules
- { name: AndroidSVG, license: Apache-2.0 }
- { name: AndroidX and Material Components, license: Apache-2.0 }
- {
    name: Apache Commons Codec and IO,
    license: Apache-2.0,
    copyright: The Apache Software Foundation,
  }
- { name: APNG4Android, license: Apache-2.0 }
- { name: BlurView, license: Apache-2.0 }
- { name: Brotli, license: MIT, copyright: '2009, 2010, 2013-2015 by the Brotli Authors' }
- { name: dav1d, license: BSD-2-Clause, copyright: '2018-2022, VideoLAN and dav1d authors' }
- { name: Firebase Messaging, license: Apache-2.0 }
- { name: Glide, license: BSD-2-Clause, copyright: Google Inc. }
- { name: Glide Transformations, license: Apache-2.0 }
- { name: Kotlin and its coroutines, license: Apache-2.0 }
- { name: libavif, license: BSD-2-Clause, copyright: 2019-2022 Joe Drago }
- { name: libwebp, license: BSD-3-Clause, copyright: '2010, Google Inc.' }
- { name: libyuv, license: BSD-3-Clause, copyright: 2011 The LibYuv Project Authors }
- { name: OkHttp and Okio, license: Apache-2.0 }
- { name: SDWebImage and its coders, license: MIT, copyright: Olivier Poitrey and contributors }
- { name: ShortcutBadger, license: Apache-2.0 }
