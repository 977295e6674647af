# Software that ships in the app and is not an npm package.
#
# source        The file that the entry was compared with. `owner/name@tag path` is on GitHub.
#               A source without a tag or version may differ from the version that ships.
# attributions  The paragraphs before the licence text. Copyright lines are verbatim.
# textNames     Files of texts/. The default is the value of `license`.

# Compiled into Pyodide 314.0.7: see its Makefile.envs, cpython/Makefile and cpython/Setup.local
- name: Python
  license: Python-2.0
  source: LICENSE.txt of CPython 3.14.8
- name: Python's incorporated software
  license: Expat, libffi, libmpdec, zlib and others
  source: A copy of python/cpython@3.14 Doc/license.rst
  textNames: [python-incorporated]
- name: bzip2
  license: bzip2-1.0.6
  source: emscripten-ports/bzip2@1.0.6 LICENSE
- name: Emscripten
  license: MIT
  source: emscripten-core/emscripten LICENSE
  attributions:
    - Copyright (c) 2010-2014 Emscripten authors, see AUTHORS file.
    - Copyright Joyent, Inc. and other Node contributors. All rights reserved.
- name: error-stack-parser and stackframe
  license: MIT
  source: pyodide/pyodide@314.0.7 src/js/vendor/stackframe/LICENSE
  attributions:
    - Copyright (c) 2017 Eric Wendelin and other contributors
- name: HACL*
  license: MIT
  source: python/cpython Modules/_hacl/Hacl_Hash_MD5.h
  attributions:
    - Copyright (c) 2016-2022 INRIA, CMU and Microsoft Corporation
    - Copyright (c) 2022-2023 HACL* Contributors
- name: Hiwire
  license: MPL-2.0
  source: hoodmane/hiwire@6a1e672 LICENSE
  attributions:
    - The source code is at https://github.com/pyodide/hiwire.
- name: LLVM runtime libraries
  license: Apache-2.0 WITH LLVM-exception
  source: Debian's copyright file of LLVM 15
  textNames: [Apache-2.0, LLVM-exception]
- name: mimalloc
  license: MIT
  source: A copy of python/cpython@3.14 Doc/license.rst
  attributions:
    - Copyright (c) 2018-2021 Microsoft Corporation, Daan Leijen
- name: MiniLZ4
  license: MIT
  source: A copy of emscripten-core/emscripten third_party/mini-lz4.js
  attributions:
    - Copyright (c) 2012 Pierre Curto
- name: musl
  license: MIT
  source: emscripten-core/emscripten system/lib/libc/musl/COPYRIGHT, with the years of later copies
  attributions:
    - Copyright © 2005-2020 Rich Felker, et al.
- name: SQLite
  license: Public domain
  source: node_modules/expo-sqlite/vendor/sqlite3/sqlite3.h
  textNames: [blessing]
- name: XZ Utils
  license: Public domain
  source: tukaani-project/xz@v5.2.2 COPYING
  textNames: [xz]
- name: Zstandard
  license: BSD-3-Clause
  source: LICENSE of Zstandard 1.5.7
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates. All rights reserved.
  textNames: [BSD-3-Clause-Meta]

# Linked by React Native 0.86: see its gradle/libs.versions.toml and third-party-podspecs
- name: Bolts
  license: BSD-3-Clause
  source: BoltsFramework/Bolts-Android@1.4.0 LICENSE
  attributions:
    - Copyright (c) 2013-present, Facebook, Inc. All rights reserved.
  textNames: [BSD-3-Clause-Facebook]
- name: Boost
  license: BSL-1.0
  source: Debian's copyright file of Boost 1.74
- name: double-conversion
  license: BSD-3-Clause
  source: google/double-conversion@v1.1.6 LICENSE
  attributions:
    - Copyright 2006-2011, the V8 project authors. All rights reserved.
  textNames: [BSD-3-Clause-Google-Inc]
- name: fast_float
  license: MIT
  source: fastfloat/fast_float@v8.0.0 LICENSE-MIT
  attributions:
    - Copyright (c) 2021 The fast_float authors
- name: fbjni
  license: Apache-2.0
  source: facebookincubator/fbjni@v0.7.0 LICENSE
  attributions:
    - Copyright (c) Facebook, Inc. and its affiliates.
- name: fmt
  license: MIT
  source: fmtlib/fmt@12.1.0 LICENSE
  attributions:
    - Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors
- name: Folly
  license: Apache-2.0
  source: facebook/folly folly/json/json_patch.h
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: Fresco
  license: MIT
  source: facebook/fresco@v3.6.0 LICENSE
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: glog
  license: BSD-3-Clause
  source: google/glog@v0.3.5 COPYING
  attributions:
    - Copyright (c) 2008, Google Inc. All rights reserved.
  textNames: [BSD-3-Clause-Google-Inc]
- name: Hermes
  license: MIT
  source: node_modules/hermes-parser/LICENSE
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: Infer annotations
  license: MIT
  source: facebook/infer infer/annotations/src/main/java/com/facebook/infer/annotation/Nullsafe.java
  attributions:
    - Copyright (c) Facebook, Inc. and its affiliates.
- name: javax.inject
  license: Apache-2.0
  source: javax-inject/javax-inject src/javax/inject/Inject.java
  attributions:
    - Copyright (C) 2009 The JSR-330 Expert Group
- name: libjpeg-turbo
  license: IJG
  source: libjpeg-turbo/libjpeg-turbo@2.1.5.1 LICENSE.md
- name: SocketRocket
  license: BSD-3-Clause
  source: facebookincubator/SocketRocket@0.7.1 LICENSE
  attributions:
    - Copyright (c) 2016-present, Facebook, Inc. All rights reserved.
  textNames: [BSD-3-Clause-Facebook]
- name: SoLoader
  license: Apache-2.0
  source: facebook/SoLoader@v0.12.1 LICENSE
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: Yoga
  license: MIT
  source: node_modules/react-native/ReactCommon/yoga/yoga/Yoga.h
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.

# Linked by the native modules: see their build.gradle and podspec files
- name: AndroidSVG
  license: Apache-2.0
  source: BigBadaboom/androidsvg@Release_1.4 LICENSE
  attributions:
    - Copyright 2013-2018 Cave Rock Software Ltd
- name: AndroidX and other Android Open Source Project code
  license: Apache-2.0
  source: androidx/androidx core/core/src/main/java/androidx/core/util/Supplier.java
- name: Apache Commons Codec
  license: Apache-2.0
  source: apache/commons-codec@1.10 NOTICE.txt
  attributions:
    - Copyright 2002-2014 The Apache Software Foundation
    - This product includes software developed at The Apache Software Foundation (http://www.apache.org/).
    - The content of package org.apache.commons.codec.language.bm has been translated from the original php source code available at http://stevemorse.org/phoneticinfo.htm with permission from the original authors.
    - Copyright (c) 2008 Alexander Beider & Stephen P. Morse.
- name: Apache Commons IO
  license: Apache-2.0
  source: apache/commons-io@commons-io-1.4 NOTICE.txt
  attributions:
    - Copyright 2001-2008 The Apache Software Foundation
    - This product includes software developed by The Apache Software Foundation (http://www.apache.org/).
- name: APNG4Android
  license: Apache-2.0
  source: penfeizhou/APNG4Android@v3.0.5 LICENSE
  attributions:
    - Copyright [2019] [Zhou Pengfei]
- name: BlurView
  license: Apache-2.0
  source: Dimezis/BlurView@version-3.1.0 LICENSE.md
- name: Brotli
  license: MIT
  source: Debian's copyright file of Brotli
  attributions:
    - Copyright (c) 2009, 2010, 2013-2015 by the Brotli Authors.
- name: dav1d
  license: BSD-2-Clause
  source: videolan/dav1d COPYING, with the years of Debian's copyright file
  attributions:
    - Copyright © 2018-2022, VideoLAN and dav1d authors
    - All rights reserved.
  textNames: [BSD-2-Clause-dav1d]
- name: Firebase Messaging
  license: Apache-2.0
  source: firebase/firebase-android-sdk firebase-messaging/src/main/java/com/google/firebase/messaging/SendException.java
  attributions:
    - Copyright 2020 Google LLC
- name: Glide
  license: BSD-2-Clause, MIT and Apache-2.0
  source: bumptech/glide@v5.0.5 LICENSE
  textNames: [glide]
- name: Glide Transformations
  license: Apache-2.0
  source: wasabeef/glide-transformations@4.3.0 LICENSE
- name: Gson
  license: Apache-2.0
  source: google/gson LICENSE
  attributions:
    - Copyright 2008 Google Inc.
- name: Kotlin
  license: Apache-2.0
  source: JetBrains/kotlin license/NOTICE.txt
- name: kotlinx.coroutines
  license: Apache-2.0
  source: Kotlin/kotlinx.coroutines license/NOTICE.txt
  attributions:
    - Copyright 2016-2025 JetBrains s.r.o and contributors
- name: libavif
  license: BSD-2-Clause
  source: AOMediaCodec/libavif@v1.1.1 LICENSE
  attributions:
    - Copyright 2019 Joe Drago. All rights reserved.
- name: libwebp
  license: BSD-3-Clause
  source: webmproject/libwebp@v1.5.0 COPYING
  attributions:
    - Copyright (c) 2010, Google Inc. All rights reserved.
  textNames: [BSD-3-Clause-Google]
- name: libyuv
  license: BSD-3-Clause
  source: AOMediaCodec/libavif@v1.1.1 LICENSE
  attributions:
    - Copyright 2011 The LibYuv Project Authors. All rights reserved.
  textNames: [BSD-3-Clause-Google]
- name: Material Components
  license: Apache-2.0
  source: material-components/material-components-android lib/java/com/google/android/material/shape/Shapeable.java
- name: OkHttp
  license: Apache-2.0
  source: square/okhttp LICENSE.txt
- name: Okio
  license: Apache-2.0
  source: square/okio@parent-3.16.0 LICENSE.txt
- name: Pika
  license: MIT
  source: lukmccall/pika@v0.3.2 LICENSE.txt
  attributions:
    - Copyright (c) 2026 Lukasz Kosmaty
- name: Public Suffix List
  license: MPL-2.0
  source: A copy of okhttp3/internal/publicsuffix/NOTICE of OkHttp 4
  attributions:
    - 'Note that publicsuffixes.gz is compiled from The Public Suffix List: https://publicsuffix.org/list/public_suffix_list.dat'
- name: SDWebImage
  license: MIT
  source: SDWebImage/SDWebImage@5.21.0 LICENSE
  attributions:
    - Copyright (c) 2009-2020 Olivier Poitrey rs@dailymotion.com
- name: SDWebImageAVIFCoder
  license: MIT
  source: SDWebImage/SDWebImageAVIFCoder@0.11.0 LICENSE
  attributions:
    - Copyright (c) 2019 lizhuoli1126@126.com <lizhuoli1126@126.com>
- name: SDWebImageSVGCoder
  license: MIT
  source: SDWebImage/SDWebImageSVGCoder@1.7.0 LICENSE
  attributions:
    - Copyright (c) 2018 lizhuoli1126@126.com <lizhuoli1126@126.com>
- name: SDWebImageWebPCoder
  license: MIT
  source: SDWebImage/SDWebImageWebPCoder@0.14.6 LICENSE
  attributions:
    - Copyright (c) 2018 Bogdan Poplauschi
- name: ShortcutBadger
  license: Apache-2.0
  source: leolin310148/ShortcutBadger LICENSE
  attributions:
    - Copyright 2014 Leo Lin
- name: ThreadSafeQueue
  license: BSD-2-Clause
  source: node_modules/react-native-worklets/Common/cpp/worklets/Tools/ThreadSafeQueue.h
  attributions:
    - Copyright (c) 2013 Juan Palacios juan.palacios.puyana@gmail.com
- name: zstd-kmp
  license: Apache-2.0
  source: square/zstd-kmp@parent-0.4.0 LICENSE
