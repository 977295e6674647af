import licenseBundle from '@/assets/generated/licenses.json';
import { dependencies } from '@/package.json';

const { notices, paragraphs } = licenseBundle;
const noticeNames = notices.map((notice) => notice.name);

describe('licence notices', () => {
  it('cover every direct dependency', () => {
    expect(noticeNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });

  it.each([
    ['Python', 'PYTHON SOFTWARE FOUNDATION LICENSE VERSION 2'],
    ["Python's incorporated software", 'Stefan Krah'],
    ['Zstandard', 'Copyright (c) Meta Platforms, Inc. and affiliates. All rights reserved.'],
    ['LLVM runtime libraries', 'LLVM Exceptions to the Apache 2.0 License'],
    ['pyodide', 'Mozilla Public License Version 2.0'],
    ['@expo-google-fonts/roboto-mono', 'SIL OPEN FONT LICENSE'],
    ['style-mod', 'Marijn Haverbeke'],
  ])('contain the text of %s', (name, expectedText) => {
    const paragraphIndexes = notices[noticeNames.indexOf(name)]?.paragraphIndexes;

    expect(paragraphIndexes?.map((index) => paragraphs[index]).join('\n')).toContain(expectedText);
  });

  it('omit build tools', () => {
    expect(noticeNames).not.toContain('metro');
  });

  it('take under 120 kB', () => {
    expect(JSON.stringify(licenseBundle).length).toBeLessThan(120_000);
  });
});
