# Software that ships in the app and is not an npm package.
#
# sources       The files that the entry was compared with. `owner/name@revision path` is on GitHub.
#               The revision is the one that the build files declare, unless a comment says otherwise.
# attributions  The paragraphs before the licence text. Copyright lines are verbatim.
# textNames     Files of texts/. The default is the value of `license`.
#               They omit Python's history, unused alternatives of a dual licence, and the
#               sections about code that does not ship.

# Compiled into Pyodide 314.0.7: see its Makefile.envs, cpython/Makefile and cpython/Setup.local
- name: Python
  license: Python-2.0
  sources:
    - python/cpython@v3.14.2 LICENSE
- name: Python's incorporated software
  license: Expat, libffi, libmpdec, zlib and others
  sources:
    - python/cpython@v3.14.2 Doc/license.rst
    - python/cpython@v3.14.2 Modules/expat/COPYING
    - libffi/libffi@f08493d LICENSE
    - madler/zlib@v1.3.1 zlib.h
  textNames: [python-incorporated]
- name: bzip2
  license: bzip2-1.0.6
  sources:
    - emscripten-ports/bzip2@1.0.6 LICENSE
- name: Emscripten
  license: MIT
  sources:
    - emscripten-core/emscripten@5.0.3 LICENSE
  attributions:
    - Copyright (c) 2010-2014 Emscripten authors, see AUTHORS file.
    - Copyright Joyent, Inc. and other Node contributors. All rights reserved.
- name: error-stack-parser and stackframe
  license: MIT
  sources:
    - pyodide/pyodide@314.0.7 src/js/vendor/stackframe/LICENSE
  attributions:
    - Copyright (c) 2017 Eric Wendelin and other contributors
- name: HACL*
  license: MIT
  sources:
    - python/cpython@v3.14.2 Modules/_hacl/Hacl_Hash_MD5.h
  attributions:
    - Copyright (c) 2016-2022 INRIA, CMU and Microsoft Corporation
    - Copyright (c) 2022-2023 HACL* Contributors
- name: Hiwire
  license: MPL-2.0
  sources:
    - hoodmane/hiwire@6a1e672 LICENSE
  attributions:
    - The source code is at https://github.com/pyodide/hiwire.
- name: LLVM runtime libraries
  license: Apache-2.0 WITH LLVM-exception
  sources:
    - emscripten-core/emscripten@5.0.3 system/lib/libcxx/LICENSE.TXT
  textNames: [Apache-2.0, LLVM-exception]
- name: mimalloc
  license: MIT
  sources:
    - python/cpython@v3.14.2 Doc/license.rst
  attributions:
    - Copyright (c) 2018-2021 Microsoft Corporation, Daan Leijen
- name: MiniLZ4
  license: MIT
  sources:
    - emscripten-core/emscripten@5.0.3 third_party/mini-lz4.js
  attributions:
    - Copyright (c) 2012 Pierre Curto
- name: musl
  license: MIT and others
  sources:
    - emscripten-core/emscripten@5.0.3 system/lib/libc/musl/COPYRIGHT
    - emscripten-core/emscripten@5.0.3 system/lib/libc/musl/src/crypt/crypt_des.c
    - emscripten-core/emscripten@5.0.3 system/lib/libc/musl/src/math/cos.c
    - emscripten-core/emscripten@5.0.3 system/lib/libc/musl/src/regex/regcomp.c
  attributions:
    - Copyright © 2005-2020 Rich Felker, et al.
  textNames: [MIT, musl-incorporated]
- name: SQLite
  license: Public domain
  sources:
    - node_modules/expo-sqlite/vendor/sqlite3/sqlite3.h
  textNames: [blessing]
- name: XZ Utils
  license: Public domain
  sources:
    - tukaani-project/xz@v5.2.2 COPYING
  textNames: [xz]
- name: Zstandard
  license: BSD-3-Clause
  sources:
    - facebook/zstd@v1.5.7 LICENSE
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates. All rights reserved.
  textNames: [BSD-3-Clause-Meta]

# Linked by React Native 0.86.3: see its gradle/libs.versions.toml and third-party-podspecs, and
# the generated android/app/build.gradle
- name: Bolts
  license: BSD-3-Clause
  sources:
    - BoltsFramework/Bolts-Android@1.4.0 LICENSE
  attributions:
    - Copyright (c) 2013-present, Facebook, Inc. All rights reserved.
  textNames: [BSD-3-Clause-Facebook]
- name: Boost
  license: BSL-1.0
  sources:
    - boostorg/boost@boost-1.83.0 LICENSE_1_0.txt
    - facebook/hermes@hermes-v250829098.0.17 external/boost/boost_1_86_0/LICENSE_1_0.txt
- name: double-conversion
  license: BSD-3-Clause
  sources:
    - google/double-conversion@v1.1.6 LICENSE
  attributions:
    - Copyright 2006-2011, the V8 project authors. All rights reserved.
  textNames: [BSD-3-Clause-Google-Inc]
- name: fast_float
  license: MIT
  sources:
    - fastfloat/fast_float@v8.0.0 LICENSE-MIT
  attributions:
    - Copyright (c) 2021 The fast_float authors
- name: fbjni
  license: Apache-2.0
  sources:
    - facebookincubator/fbjni@v0.7.0 LICENSE
  attributions:
    - Copyright Facebook, Inc. and its affiliates
- name: fmt
  license: MIT
  sources:
    - fmtlib/fmt@12.1.0 LICENSE
  attributions:
    - Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors
- name: Folly
  license: Apache-2.0
  sources:
    - facebook/folly@v2024.11.18.00 LICENSE
    - facebook/folly@v2024.11.18.00 folly/Conv.h
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: Fresco
  license: MIT
  sources:
    - facebook/fresco@v3.6.0 LICENSE
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: GIFLIB
  license: MIT
  sources:
    - aosp-mirror/platform_external_giflib@52b62de COPYING
    - aosp-mirror/platform_external_giflib@52b62de openbsd-reallocarray.c
  attributions:
    - The GIFLIB distribution is Copyright (c) 1997 Eric S. Raymond
    - Copyright (c) 2008 Otto Moerbeek <otto@drijf.net>
- name: glog
  license: BSD-3-Clause
  sources:
    - google/glog@v0.3.5 COPYING
  attributions:
    - Copyright (c) 2008, Google Inc. All rights reserved.
  textNames: [BSD-3-Clause-Google-Inc]
- name: Infer annotations
  license: MIT
  sources:
    - facebook/infer@af18770 LICENSE
  attributions:
    - Copyright (c) Facebook, Inc. and its affiliates.
- name: javax.inject
  license: Apache-2.0
  sources:
    - javax-inject/javax-inject@1 src/javax/inject/Inject.java
  attributions:
    - Copyright (C) 2009 The JSR-330 Expert Group
- name: JSR 305
  license: BSD-3-Clause
  sources:
    - amaembo/jsr-305@d7734b1 ri/LICENSE
  attributions:
    - Copyright (c) 2007-2009, JSR305 expert group
    - All rights reserved.
  textNames: [BSD-3-Clause-JSR305]
- name: JSR 305 concurrency annotations
  license: CC-BY-2.5
  sources:
    - amaembo/jsr-305@d7734b1 ri/src/main/java/javax/annotation/concurrent/GuardedBy.java
  attributions:
    - Copyright (c) 2005 Brian Goetz
    - Released under the Creative Commons Attribution License (http://creativecommons.org/licenses/by/2.5)
    - 'Official home: http://www.jcip.net'
  textNames: []
- name: libjpeg-turbo
  license: IJG
  sources:
    - libjpeg-turbo/libjpeg-turbo@2.1.5.1 LICENSE.md
- name: SocketRocket
  license: BSD-3-Clause
  sources:
    - facebookincubator/SocketRocket@0.7.1 LICENSE
  attributions:
    - Copyright (c) 2016-present, Facebook, Inc. All rights reserved.
  textNames: [BSD-3-Clause-Facebook]
- name: SoLoader
  license: Apache-2.0
  sources:
    - facebook/SoLoader@v0.12.1 LICENSE
    - facebook/SoLoader@v0.12.1 java/com/facebook/soloader/SoLoader.java
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: Yoga
  license: MIT
  sources:
    - node_modules/react-native/LICENSE
    - node_modules/react-native/ReactCommon/yoga/yoga/Yoga.h
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.

# Compiled into Hermes 250829098.0.17: see hermesvm_a in its lib/CMakeLists.txt. Boost.Context is
# under Boost, and its Promise is the npm package. Its zip library is in the public domain, AsmJit
# is off, and the OpenBSD regex code in llvh is dead code, which the linker flags remove.
- name: Hermes
  license: MIT
  sources:
    - facebook/hermes@hermes-v250829098.0.17 LICENSE
  attributions:
    - Copyright (c) Meta Platforms, Inc. and affiliates.
- name: ConvertUTF
  license: Unicode licence
  sources:
    - facebook/hermes@hermes-v250829098.0.17 external/llvh/lib/Support/ConvertUTF.cpp
  textNames: [ConvertUTF]
- name: dtoa
  license: dtoa
  sources:
    - facebook/hermes@hermes-v250829098.0.17 external/dtoa/dtoa.c
    - facebook/hermes@hermes-v250829098.0.17 external/dtoa/g_fmt.c
  attributions:
    - The author of this software is David M. Gay.
    - Copyright (c) 1991, 2000, 2001 by Lucent Technologies.
    - Copyright (c) 1991, 1996 by Lucent Technologies.
- name: libc++ regular expressions
  license: MIT
  sources:
    - facebook/hermes@hermes-v250829098.0.17 include/hermes/Regex/LICENSE.TXT
  attributions:
    - Copyright (c) 2009-2014 by the contributors listed in CREDITS.TXT
- name: LLVM support library
  license: Apache-2.0 WITH LLVM-exception and NCSA
  sources:
    - facebook/hermes@hermes-v250829098.0.17 external/llvh/LICENSE.txt
    - facebook/hermes@hermes-v250829098.0.17 external/llvh/include/llvh/Support/LICENSE.TXT
  attributions:
    - Copyright (C) 2004 eXtensible Systems, Inc.
  textNames: [Apache-2.0, LLVM-exception, NCSA-LLVM]
- name: Unicode Character Database
  license: Unicode-3.0
  # Python has version 16.0. Hermes has 15.1, whose text differs only in the year.
  sources:
    - unicode-org/unicodetools@final-16.0-20240912 LICENSE

# Linked by the native modules: see their build.gradle, podspec and spm.config.json files
- name: AndroidSVG
  license: Apache-2.0
  sources:
    - BigBadaboom/androidsvg@Release_1.4 LICENSE
  attributions:
    - Copyright 2013-2018 Cave Rock Software Ltd
- name: AndroidX and other Android Open Source Project code
  license: Apache-2.0
  # Version unconfirmed: each library has its own, which Gradle resolves.
  sources:
    - androidx/androidx@5722cfb core/core/src/main/java/androidx/core/util/Supplier.java
- name: Animal Sniffer annotations
  license: MIT
  sources:
    - mojohaus/animal-sniffer@animal-sniffer-parent-1.18 animal-sniffer-annotations/src/main/java/org/codehaus/mojo/animal_sniffer/IgnoreJRERequirement.java
  attributions:
    - Copyright (c) 2008 Kohsuke Kawaguchi and codehaus.org.
- name: Apache Commons Codec
  license: Apache-2.0
  sources:
    - apache/commons-codec@1.10 LICENSE.txt
    - apache/commons-codec@1.10 NOTICE.txt
  attributions:
    - Copyright 2002-2014 The Apache Software Foundation
    - This product includes software developed at The Apache Software Foundation (http://www.apache.org/).
    - The content of package org.apache.commons.codec.language.bm has been translated from the original php source code available at http://stevemorse.org/phoneticinfo.htm with permission from the original authors.
    - 'Original source copyright:'
    - Copyright (c) 2008 Alexander Beider & Stephen P. Morse.
- name: Apache Commons IO
  license: Apache-2.0
  sources:
    - apache/commons-io@commons-io-1.4 LICENSE.txt
    - apache/commons-io@commons-io-1.4 NOTICE.txt
  attributions:
    - Copyright 2001-2008 The Apache Software Foundation
    - This product includes software developed by The Apache Software Foundation (http://www.apache.org/).
- name: APNG4Android
  license: Apache-2.0
  sources:
    - penfeizhou/APNG4Android@v3.0.5 LICENSE
  attributions:
    - Copyright [2019] [Zhou Pengfei]
- name: BlurView
  license: Apache-2.0
  sources:
    - Dimezis/BlurView@version-3.1.0 LICENSE.md
- name: Brotli
  license: MIT
  # Version unconfirmed: 0.1.2 has no tag. The file is unchanged since 2016, before the first Java release.
  sources:
    - google/brotli@v0.6.0 LICENSE
  attributions:
    - Copyright (c) 2009, 2010, 2013-2016 by the Brotli Authors.
- name: Checker Framework annotations
  license: MIT
  sources:
    - typetools/checker-framework@checker-framework-2.5.5 LICENSE.txt
- name: Dagger
  license: Apache-2.0
  # Version unconfirmed: Google Data Transport embeds its own copy.
  sources:
    - google/dagger@dagger-2.51 LICENSE.txt
- name: dav1d
  license: BSD-2-Clause
  sources:
    - videolan/dav1d@1.4.3 COPYING
    - videolan/dav1d@1.4.3 doc/PATENTS
  attributions:
    - Copyright © 2018-2019, VideoLAN and dav1d authors
    - All rights reserved.
  textNames: [BSD-2-Clause-dav1d, AOM-patent]
- name: Error Prone annotations
  license: Apache-2.0
  sources:
    - google/error-prone@v2.26.0 COPYING
- name: Firebase and Google Data Transport
  license: Apache-2.0
  sources:
    - firebase/firebase-android-sdk@e6d6e25 LICENSE
    - firebase/firebase-android-sdk@e6d6e25 firebase-messaging/firebase-messaging.gradle
  attributions:
    - Copyright 2020 Google LLC
- name: Glide
  license: BSD-2-Clause, MIT and Apache-2.0
  sources:
    - bumptech/glide@v5.0.5 LICENSE
  textNames: [glide, Apache-2.0]
- name: Glide Transformations
  license: Apache-2.0
  sources:
    - wasabeef/glide-transformations@4.3.0 LICENSE
- name: Google Play libraries
  license: Google's terms
  # Not compared: closed source. See "Licences" in docs/release.md.
  sources: []
  attributions:
    - On Android, this app includes the Google Play services client libraries and the Play Install Referrer library, which Google provides under its own terms.
    - The terms for Google Play services are at https://developer.android.com/studio/terms.
  textNames: []
- name: Gson
  license: Apache-2.0
  sources:
    - google/gson@gson-parent-2.8.6 LICENSE
    - google/gson@gson-parent-2.8.6 README.md
  attributions:
    - Copyright 2008 Google Inc.
- name: Guava
  license: Apache-2.0
  sources:
    - google/guava@v28.1 COPYING
- name: J2ObjC annotations
  license: Apache-2.0
  sources:
    - google/j2objc@1.3 LICENSE
- name: JetBrains annotations
  license: Apache-2.0
  sources:
    - JetBrains/java-annotations@23.0.0 LICENSE.txt
- name: JSpecify
  license: Apache-2.0
  # Version unconfirmed: AndroidX selects it.
  sources:
    - jspecify/jspecify@v1.0.0 LICENSE
- name: Kotlin
  license: Apache-2.0, BSD-3-Clause and BSL-1.0
  sources:
    - LICENSE.txt, threetenbp_license.txt and boost_LICENSE.txt of the Kotlin 2.1.20 distribution
    - kotlin-stdlib-sources.jar of the same distribution
  attributions:
    - Copyright 2010-2024 JetBrains s.r.o. and Kotlin Programming Language contributors.
  textNames: [Apache-2.0, BSD-3-Clause-ThreeTen, BSL-1.0]
- name: kotlinx.coroutines
  license: Apache-2.0
  sources:
    - Kotlin/kotlinx.coroutines@1.10.2 LICENSE.txt
    - Kotlin/kotlinx.coroutines@1.10.2 license/NOTICE.txt
  attributions:
    - Copyright 2016-2025 JetBrains s.r.o and contributors
- name: libavif
  license: BSD-2-Clause
  sources:
    - AOMediaCodec/libavif@14d8e3c LICENSE
    - AOMediaCodec/libavif@v1.0.0 LICENSE
  attributions:
    - Copyright 2019 Joe Drago. All rights reserved.
- name: libwebp
  license: BSD-3-Clause
  # Android's version. iOS does not pin one, and the file is unchanged since 2010.
  sources:
    - webmproject/libwebp@v1.3.2 COPYING
  attributions:
    - Copyright (c) 2010, Google Inc. All rights reserved.
  textNames: [BSD-3-Clause-Google]
- name: libyuv
  license: BSD-3-Clause
  sources:
    - lemenkov/libyuv@464c51a LICENSE
  attributions:
    - Copyright 2011 The LibYuv Project Authors. All rights reserved.
  textNames: [BSD-3-Clause-Google]
- name: Material Components
  license: Apache-2.0
  sources:
    - material-components/material-components-android@1.13.0 LICENSE
- name: OkHttp
  license: Apache-2.0
  sources:
    - square/okhttp@parent-4.9.2 LICENSE.txt
- name: Okio
  license: Apache-2.0
  sources:
    - square/okio@parent-3.16.0 LICENSE.txt
- name: Pika
  license: MIT
  sources:
    - lukmccall/pika@v0.3.2 LICENSE.txt
  attributions:
    - Copyright (c) 2026 Lukasz Kosmaty
- name: Protocol Buffers
  license: BSD-3-Clause
  # Version unconfirmed: AndroidX DataStore embeds its own copy.
  sources:
    - protocolbuffers/protobuf@v28.2 LICENSE
  attributions:
    - Copyright 2008 Google Inc. All rights reserved.
  textNames: [BSD-3-Clause-Google-Inc]
- name: Public Suffix List
  license: MPL-2.0
  sources:
    - square/okhttp@parent-4.9.2 okhttp/src/main/resources/okhttp3/internal/publicsuffix/NOTICE
  attributions:
    - 'Note that publicsuffixes.gz is compiled from The Public Suffix List: https://publicsuffix.org/list/public_suffix_list.dat'
    - 'It is subject to the terms of the Mozilla Public License, v. 2.0: https://mozilla.org/MPL/2.0/'
- name: SDWebImage
  license: MIT
  sources:
    - SDWebImage/SDWebImage@5.21.6 LICENSE
  attributions:
    - Copyright (c) 2009-2020 Olivier Poitrey rs@dailymotion.com
- name: SDWebImageAVIFCoder
  license: MIT
  sources:
    - SDWebImage/SDWebImageAVIFCoder@0.12.0 LICENSE
  attributions:
    - Copyright (c) 2019 lizhuoli1126@126.com <lizhuoli1126@126.com>
- name: SDWebImageSVGCoder
  license: MIT
  sources:
    - SDWebImage/SDWebImageSVGCoder@1.8.0 LICENSE
  attributions:
    - Copyright (c) 2018 lizhuoli1126@126.com <lizhuoli1126@126.com>
- name: SDWebImageWebPCoder
  license: MIT
  sources:
    - SDWebImage/SDWebImageWebPCoder@0.15.0 LICENSE
  attributions:
    - Copyright (c) 2018 Bogdan Poplauschi
- name: ShortcutBadger
  license: Apache-2.0
  sources:
    - leolin310148/ShortcutBadger@edeff78 LICENSE
  attributions:
    - Copyright 2014 Leo Lin
- name: zstd-kmp
  license: Apache-2.0
  sources:
    - square/zstd-kmp@parent-0.4.0 LICENSE

# Compiled into the libavif framework that expo-image ships for iOS: see Package.swift of
# SDWebImage's libavif-Xcode, libaom-Xcode and libvmaf-Xcode
- name: av-metrics
  license: MIT
  sources:
    - Netflix/vmaf@v2.3.1 libvmaf/src/feature/ciede.c
  attributions:
    - Copyright (c) 2019 Joshua Holmer
- name: FAST corner detector
  license: BSD-3-Clause
  sources:
    - m-ab-s/aom@v3.0.0 third_party/fastfeat/LICENSE
  attributions:
    - Copyright (c) 2006, 2008 Edward Rosten
    - All rights reserved.
  textNames: [BSD-3-Clause-fastfeat]
- name: IQA
  license: BSD-3-Clause
  sources:
    - Netflix/vmaf@v2.3.1 libvmaf/src/feature/iqa/iqa.h
  attributions:
    - Copyright (c) 2011, Tom Distler (http://tdistler.com)
    - All rights reserved.
  textNames: [BSD-3-Clause-IQA]
- name: libaom
  license: BSD-2-Clause
  sources:
    - m-ab-s/aom@v3.0.0 LICENSE
    - m-ab-s/aom@v3.0.0 PATENTS
  attributions:
    - Copyright (c) 2016, Alliance for Open Media. All rights reserved.
  textNames: [BSD-2-Clause, AOM-patent]
- name: LIBSVM
  license: BSD-3-Clause
  sources:
    - Netflix/vmaf@v2.3.1 libvmaf/src/svm.h
  attributions:
    - Copyright (c) 2000-2019 Chih-Chung Chang and Chih-Jen Lin
    - All rights reserved.
  textNames: [BSD-3-Clause-LIBSVM]
- name: mkdirp.c
  license: MIT
  sources:
    - Netflix/vmaf@v2.3.1 libvmaf/src/feature/mkdirp.c
  attributions:
    - Copyright (c) 2013 Stephen Mathieson
- name: vector
  license: MIT
  sources:
    - m-ab-s/aom@v3.0.0 third_party/vector/LICENSE
  attributions:
    - Copyright (c) 2016 Peter Goldsborough
- name: VMAF
  license: BSD-2-Clause-Patent
  sources:
    - Netflix/vmaf@v2.3.1 LICENSE
  attributions:
    - Copyright (c) 2020 Netflix, Inc.
- name: Xiph.Org image metrics
  license: BSD-2-Clause
  sources:
    - Netflix/vmaf@v2.3.1 libvmaf/src/feature/integer_ssim.c
  attributions:
    - Copyright 2001-2012 Xiph.Org and contributors.
  textNames: [BSD-2-Clause-Xiph]

# Copied into the native source of an npm package
- name: BlurHash
  license: MIT
  # Version unconfirmed: expo-image names none. The file has one revision.
  sources:
    - woltapp/blurhash@2ab28eb License.md
  attributions:
    - Copyright (c) 2018 Wolt Enterprises
- name: PerformanceBezier
  license: CC-BY-3.0-US and BSD-3-Clause
  sources:
    - node_modules/react-native-svg/apple/Utils/RNSVGPathMeasure.mm
  attributions:
    - Adam Wulf for Loose Leaf app
    - https://getlooseleaf.com/opensource/
    - https://github.com/adamwulf/PerformanceBezier
    - This work is licensed under a Creative Commons Attribution 3.0 United States License.
    - http://creativecommons.org/licenses/by/3.0/us/
  textNames: [BSD-3-Clause-Houghton]
- name: React Native Bottom Tabs
  license: MIT
  # Version unconfirmed: react-native-screens names none. The file has these two revisions.
  sources:
    - callstackincubator/react-native-bottom-tabs@07e4156 LICENSE
    - callstackincubator/react-native-bottom-tabs@d765b1f LICENSE
  attributions:
    - Copyright (c) 2024 Oskar Kwasniewski
    - Copyright (c) 2024 Callstack
- name: React Native Device Info
  license: MIT
  sources:
    - react-native-device-info/react-native-device-info@ea9f868 LICENSE
  attributions:
    - Copyright (c) 2015 Rebecca Hughes
- name: React Native for Windows
  license: MIT
  # Version unconfirmed: React Native names none. The file is unchanged since 2018.
  sources:
    - microsoft/react-native-windows@b8135c5 LICENSE
  attributions:
    - Copyright (c) Microsoft Corporation and contributors. All rights reserved.
    - 'Portions derived from React Native:'
    - Copyright (c) 2015-present, Facebook, Inc.
- name: ThreadSafeQueue
  license: BSD-2-Clause
  sources:
    - node_modules/react-native-worklets/Common/cpp/worklets/Tools/ThreadSafeQueue.h
  attributions:
    - Copyright (c) 2013 Juan Palacios juan.palacios.puyana@gmail.com
- name: ThumbHash
  license: MIT
  # Version unconfirmed: expo-image names none. The file has one revision.
  sources:
    - evanw/thumbhash@d2e50a7 LICENSE.md
  attributions:
    - Copyright (c) 2023 Evan Wallace
- name: xxhashct
  license: MIT
  sources:
    - node_modules/react-native/React/I18n/FBXXHashUtils.h
  attributions:
    - Copyright (c) 2015 Daniel Kirchner
