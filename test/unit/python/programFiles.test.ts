import { countFileBytes, previewFileText } from '@/src/python/files';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runRequest, runWithAnswers } = setUpNodeRunner();

const APPEND_LINE = 'with open("log.txt", "a") as log:\n    log.write("b")\n';

function createFile(path: string, text = '') {
  return { path, base64: Buffer.from(text).toString('base64') };
}

const LOG_FILES = [createFile('log.txt', 'a')];

async function getFileChanges(code: string, files = LOG_FILES) {
  return (await runRequest({ code, stdin: '', files })).fileChanges;
}

describe('the files of a run', () => {
  it.each([
    ['an append', APPEND_LINE],
    ['an append before an exception', `${APPEND_LINE}1 / 0`],
    ['an append before sys.exit', `${APPEND_LINE}raise SystemExit(2)`],
    [
      'an unclosed file in a cycle',
      'files = [open("log.txt", "a")]\nfiles.append(files)\nfiles[0].write("b")',
    ],
  ])('include %s', async (_name, code) => {
    expect(await getFileChanges(code)).toEqual({
      status: 'changed',
      files: [createFile('log.txt', 'ab')],
    });
  });

  it.each([
    ['a deletion', 'os.remove("log.txt")', []],
    [
      'a move into a subdirectory',
      'os.renames("log.txt", "a/é/log")',
      [createFile('a/é/log', 'a')],
    ],
    ['an empty directory', 'os.makedirs("a/b")', [...LOG_FILES, createFile('a/b/')]],
    [
      'the removal of the working directory',
      'import shutil\nos.chdir("/")\nshutil.rmtree("/home/learner")',
      [],
    ],
  ])('reflect %s', async (_name, code, files) => {
    expect(await getFileChanges(`import os\n${code}`)).toEqual({ status: 'changed', files });
  });

  it.each([
    ['a read', 'open("log.txt").read()'],
    ['an import', 'import helper'],
    ['a loss of permissions', 'import os\nos.chmod("log.txt", 0)\nos.chmod(".", 0)'],
  ])('are unchanged by %s', async (_name, code) => {
    const files = [...LOG_FILES, createFile('empty/'), createFile('helper.py', 'x = 1')];

    expect(await getFileChanges(code, files)).toEqual({ status: 'unchanged' });
  });

  it.each([
    [
      'every byte value',
      'open("a", "wb").write(bytes(range(256)))',
      'print(open("a", "rb").read() == bytes(range(256)))',
      'True\n',
    ],
    [
      'the committed rows of an unclosed database',
      'import sqlite3\ndb = sqlite3.connect("a.db")\ndb.execute("CREATE TABLE t AS SELECT 1")\ndb.commit()\ndb.execute("INSERT INTO t VALUES (2)")',
      'import sqlite3\nprint(sqlite3.connect("a.db").execute("SELECT * FROM t").fetchall())',
      '[(1,)]\n',
    ],
  ])('preserve %s for the next run', async (_name, writeCode, readCode, expectedStdout) => {
    const { files } = await getFileChanges(writeCode, []);

    expect((await runRequest({ code: readCode, stdin: '', files })).stdout).toBe(expectedStdout);
  });

  it.each([
    ['open("a", "wb").write(bytes(1_000_000))', 'changed'],
    ['open("a", "wb").write(bytes(1_000_001))', 'overLimit'],
    ['for n in range(100): open(str(n), "w")', 'changed'],
    ['for n in range(101): open(str(n), "w")', 'overLimit'],
  ])('after %s have the status %s', async (code, expectedStatus) => {
    expect((await getFileChanges(code, [])).status).toBe(expectedStatus);
  });

  it('are written once however often the run is replayed', async () => {
    const { fileChanges } = await runWithAnswers(`${APPEND_LINE}input()\ninput()`, ['', ''], {
      files: LOG_FILES,
    });

    expect(fileChanges).toEqual({ status: 'changed', files: [createFile('log.txt', 'ab')] });
  });

  it('are discarded when the run is stopped after a write', async () => {
    const { fileChanges } = await runWithAnswers(`${APPEND_LINE}input()`, [], { files: LOG_FILES });

    expect(fileChanges).toEqual({ status: 'discarded' });
  });

  it('are not reported when the run is stopped after a read', async () => {
    const code = 'import csv\nopen("log.txt").read()\ninput()';

    expect((await runWithAnswers(code, [], { files: LOG_FILES })).fileChanges).toBeUndefined();
  });

  it('are readable but not reported in a traced run', async () => {
    const code = `${APPEND_LINE}print(open("log.txt").read())`;

    const result = await runRequest({ code, stdin: '', files: LOG_FILES, maxStepCount: 100 });

    expect([result.stdout, result.fileChanges]).toEqual(['ab\n', undefined]);
  });

  it('are absent from a later run that has none', async () => {
    await getFileChanges(APPEND_LINE);

    const { stdout } = await runRequest({ code: 'import os\nprint(os.listdir())', stdin: '' });

    expect(stdout).toBe("['main.py']\n");
  });
});

describe('previewFileText', () => {
  it('decodes UTF-8 and CRLF', () => {
    expect(previewFileText(createFile('a', 'é\r\n🐍'))).toEqual({
      text: 'é\n🐍',
      isTruncated: false,
    });
  });

  it('truncates long text between code points', () => {
    expect(previewFileText(createFile('a', `a${'🐍'.repeat(20_000)}`))).toEqual({
      text: `a${'🐍'.repeat(9_999)}`,
      isTruncated: true,
    });
  });

  it('returns null for binary content', () => {
    expect(previewFileText(createFile('a', 'SQLite format 3\0'))).toBeNull();
  });
});

it.each([0, 1, 2, 3])('countFileBytes counts %i bytes', (byteCount) => {
  expect(countFileBytes(createFile('a', 'x'.repeat(byteCount)))).toBe(byteCount);
});
