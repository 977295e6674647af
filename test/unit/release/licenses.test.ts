import licenseBundle from '@/assets/generated/licenses.json';
import { dependencies } from '@/package.json';
import { getNoticeParagraphs } from '@/src/content/licenses';

const { notices } = licenseBundle;
const noticeNames = notices.map((notice) => notice.name);

function getParagraphsByName(name: string) {
  return notices
    .filter((notice) => notice.name === name)
    .flatMap((notice) => getNoticeParagraphs(licenseBundle, notice));
}

describe('licence notices', () => {
  it('cover every direct dependency', () => {
    expect(noticeNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });

  it.each([
    ['Python', 'PYTHON SOFTWARE FOUNDATION LICENSE VERSION 2'],
    ["Python's incorporated software", 'Stefan Krah'],
    ['Zstandard', 'Copyright (c) Meta Platforms, Inc. and affiliates. All rights reserved.'],
    ['LLVM runtime libraries', 'LLVM Exceptions to the Apache 2.0 License'],
    ['libaom', 'Alliance for Open Media Patent License 1.0'],
    ['JSR 305 concurrency annotations', 'Copyright (c) 2005 Brian Goetz'],
    ['pyodide', 'Mozilla Public License Version 2.0'],
    ['@expo-google-fonts/roboto-mono', 'SIL OPEN FONT LICENSE'],
    ['style-mod', 'Marijn Haverbeke'],
  ])('contain the text of %s', (name, expectedText) => {
    expect(getParagraphsByName(name).join('\n')).toContain(expectedText);
  });

  it('have one paragraph for each list item', () => {
    expect(getParagraphsByName('JSR 305')).toContain(
      '* Redistributions of source code must retain the above copyright notice, this list of conditions and the following disclaimer.',
    );
  });

  it('omit build tools', () => {
    expect(noticeNames).not.toContain('metro');
  });

  it('omit the dependencies of an unused package', () => {
    expect(noticeNames).not.toContain('mdn-data');
  });

  it('take under 120 kB', () => {
    expect(JSON.stringify(licenseBundle).length).toBeLessThan(120_000);
  });
});
