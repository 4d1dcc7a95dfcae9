import * as fc from 'fast-check';

const { constantFrom, oneof } = fc;

/** A request changes the database, so a failure is reported as found and not shrunk. */
export const runs = (numRuns, seed = 2027) => ({ seed, numRuns, endOnFailure: true });

const piece = constantFrom(
  ...[
    '\0',
    '\ud800',
    '\udfff',
    '\uffff',
    '\u202e',
    '\u200b',
    '\u0301',
    '\r\n',
    '\u2028',
    ' ',
    'ß',
    'ﬃ',
    'İ',
    '👩‍👧',
    '𝟜',
    '٣',
    'ґ',
  ],
  ...["'", '"', '`', '\\', '?', '??', '%', '%00', '%ff', '../', '$&', '{{x}}', '<b>', '-- ', ';'],
  ...[
    'x',
    '=',
    '(',
    ')',
    '^',
    '/0',
    '9^9^9',
    '1e999',
    '-',
    '0',
    '4',
    '$',
    '\\frac{',
    '}',
    '**',
    '&#xd800;',
  ]
);

export const oddText = oneof(
  {
    weight: 4,
    arbitrary: fc.array(piece, { minLength: 1, maxLength: 6 }).map((all) => all.join('')),
  },
  fc
    .tuple(piece, constantFrom(3, 29, 39, 255, 1990))
    .map(([text, times]) => text.repeat(Math.ceil(times / text.length))),
  fc.string({ unit: 'binary' })
);

const ANY_ID = '00000000-0000-0000-0000-000000000000';

export const lookalike = constantFrom(
  ...['', 'null', '__proto__', 'constructor', ANY_ID, 'a@b', 'a@b.test,c@d.test', 'uk-UA', 'EN'],
  ...['0000-00-00', '2000-01-01', '2027-02-30', '2999-12-31', '9999-12-31', '+275760-09-13'],
  ...[
    `0000-01-01T00:00:00Z_${ANY_ID}`,
    `9999-12-31T23:59:59.999999Z_${ANY_ID}`,
    `0000-02-29T00:00:00Z_${ANY_ID}`,
  ],
  ...['+23:59', '-0000', '+05', 'utc', 'Etc/GMT-14', 'EST', 'Factory', 'local', 'europe/kyiv']
);

const oddNumber = constantFrom(0, -1, 1.5, 13, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324);

/** A function that spoils a valid value, often only slightly. */
export const spoiler = oneof(
  { weight: 3, arbitrary: oddText.map((text) => (value) => `${value}${text}`) },
  { weight: 2, arbitrary: oddText.map((text) => () => text) },
  { weight: 3, arbitrary: lookalike.map((text) => () => text) },
  oddNumber.map((number) => () => number),
  fc.jsonValue({ maxDepth: 2 }).map((json) => () => json),
  constantFrom(
    () => undefined,
    (value) => [value],
    (value) => ({ toString: value }),
    (value) => String(value).toUpperCase(),
    (value) => `${value} `
  )
);

export const oddBody = oneof(
  constantFrom(
    '',
    'null',
    '[]',
    '{',
    '\ufeff{}',
    '1e999',
    '{"__proto__":{"a":1}}',
    '['.repeat(30_000) + ']'.repeat(30_000)
  ),
  fc.json(),
  fc.uint8Array({ maxLength: 64 })
);

export const oddHeaders = fc.dictionary(
  constantFrom(
    'Authorization',
    'Content-Type',
    'Content-Encoding',
    'Accept-Language',
    'X-Forwarded-For',
    'X-Request-Id',
    'Cookie',
    'Range',
    'Host'
  ),
  oneof(
    constantFrom(
      '',
      'Bearer',
      'Bearer \xff',
      '*;q=x,,',
      '__proto__',
      '::1%, 999.1.1.1',
      '::ffff:0:0',
      'a'.repeat(4000)
    ),
    constantFrom(
      'multipart/form-data',
      'multipart/form-data; boundary=',
      'application/json; charset=utf-16',
      'application/x-www-form-urlencoded',
      'text/json'
    ),
    fc.string()
  ),
  { minKeys: 1, maxKeys: 3 }
);

/** One of these files, with a few bytes changed and perhaps its end cut off. */
export const damaged = (files) =>
  fc
    .tuple(
      constantFrom(...files),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
      fc.option(fc.nat(400), { freq: 2, nil: undefined })
    )
    .map(([file, changes, length]) => {
      const bytes = Buffer.from(file);
      for (const [place, value] of changes) bytes[place % bytes.length] = value;
      return bytes.subarray(0, length);
    });
