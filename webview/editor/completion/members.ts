import { parseCompletions } from './vocabulary';

// CodeMirror has no source for members. Each list starts with what a beginner uses most.

const TURTLE_METHODS = `forward() left() right() backward() circle() color() penup() pendown() goto()
  pencolor() pensize() fillcolor() begin_fill() end_fill() speed() setheading() dot() write()
  hideturtle() home()`;

/** The common members of the standard modules that the course imports, by module name. */
export const MODULE_MEMBERS = new Map(
  Object.entries({
    random: 'randint() choice() shuffle() random() sample() choices() uniform() randrange() seed()',
    math: `sqrt() pi floor() ceil() sin() cos() tan() radians() degrees() log() log2() log10() gcd()
      factorial() hypot() isclose() prod() inf tau e`,
    turtle: `${TURTLE_METHODS} Turtle() Screen() bgcolor() done()`,
    time: 'sleep() time() perf_counter() monotonic() strftime()',
    datetime: 'date datetime timedelta() time timezone',
    json: 'load() dump() loads() dumps() JSONDecodeError',
    pathlib: 'Path()',
    collections: 'Counter() defaultdict() deque() namedtuple()',
    re: 'search() findall() sub() fullmatch() match() split() compile() finditer() IGNORECASE',
    csv: 'reader() writer() DictReader() DictWriter()',
    string: 'ascii_lowercase ascii_uppercase ascii_letters digits punctuation',
    dataclasses: 'dataclass field() asdict() replace()',
    statistics: 'mean() median() mode() stdev()',
    itertools: 'count() cycle() chain() islice() product() permutations() combinations() groupby()',
    functools: 'cache wraps() partial() reduce() lru_cache total_ordering',
    enum: 'Enum auto() IntEnum StrEnum',
    decimal: 'Decimal() ROUND_HALF_UP InvalidOperation',
    sys: 'exit() stdin stdout stderr argv path version_info',
    os: 'listdir() remove() rename() mkdir() getcwd() path',
    secrets: 'choice() randbelow() token_hex()',
    sqlite3: 'connect() Row IntegrityError',
    asyncio: 'run() sleep() gather() create_task() TaskGroup()',
    contextlib: 'contextmanager suppress() redirect_stdout()',
    typing: 'NamedTuple Any Literal Protocol TypedDict',
    abc: 'ABC abstractmethod',
    unittest: 'TestCase main()',
    calendar: 'month() isleap() monthrange() day_name month_name',
    copy: 'deepcopy() copy()',
  }).map(([moduleName, members]) => [moduleName, parseCompletions(members)]),
);

/** `pattern` matches the start of an expression that has the type. */
const TYPES = [
  {
    pattern: /^(\[|(list|sorted)\(|.*\.split\([^()]*\)$)/,
    members:
      'append() pop() sort() remove() insert() index() count() extend() reverse() copy() clear()',
  },
  {
    pattern: /^([fr]?["']|(str|input)\()/,
    members: `lower() upper() split() strip() replace() join() title() startswith() endswith() count()
      find() isdigit() isalpha() capitalize() index() splitlines() isupper() islower() isalnum()
      isspace() rstrip() lstrip() casefold() center() ljust() rjust() zfill() format() partition()
      removeprefix() removesuffix()`,
  },
  {
    pattern: /^(\{(\}|$|.*:)|(dict|defaultdict|Counter)\()/,
    members: 'get() items() keys() values() pop() update() setdefault() copy() clear()',
  },
  {
    pattern: /^(\{[^:]+\}|set\()/,
    members: 'add() remove() discard() union() intersection() difference() issubset() update()',
  },
  {
    pattern: /^open\(/,
    members: 'read() write() readlines() readline() close() writelines() seek()',
  },
  {
    pattern: /^(\w+\.)?Path\(/,
    members: 'read_text() write_text() exists() mkdir() iterdir() unlink() name stem suffix parent',
  },
  {
    pattern: /^date(time)?\b/,
    members:
      'today() now() year month day strftime() strptime() fromisoformat() isoformat() weekday()',
  },
  { pattern: /^(\w+\.)?Counter\(/, members: 'most_common() total()' },
  { pattern: /^(\w+\.)?deque\(/, members: 'append() popleft() appendleft() pop() rotate()' },
  { pattern: /^re\.(search|match|fullmatch)\(/, members: 'group() groups() start() end()' },
  {
    pattern: /^\w+\.(connect|cursor|execute)\(/,
    members: 'execute() commit() fetchall() fetchone() cursor() executemany() close()',
  },
  { pattern: /^(\w+\.)?Turtle\(/, members: TURTLE_METHODS },
].map(({ pattern, members }) => ({ pattern, members: parseCompletions(members) }));

export const ALL_TYPE_MEMBERS = TYPES.flatMap(({ members }) => members);

/** Returns the members of the value of `expression`, or none when its type is not evident. */
export function listTypeMembers(expression: string): string[] {
  return TYPES.filter(({ pattern }) => pattern.test(expression)).flatMap(({ members }) => members);
}
