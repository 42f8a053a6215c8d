import fc from 'fast-check';

export const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\0', '__proto__', 'constructor', '9'.repeat(30), 'x'.repeat(5_000)),
  fc.constantFrom(
    '0000-01-01',
    '2026-02-30',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2026-02-30T00:00:00Z',
    '2026-03-02T24:00:00Z',
    '2026-03-02T23:59:60Z',
    `2026-03-02T09:00:00.${'9'.repeat(400)}Z`,
    '9999-12-31T23:59:59-23:59',
  ),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

/** Any JSON value or none, biased to the edges of each field's type. Some are valid. */
export const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 2 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(fc.oneof(fc.integer(), fc.string()), { maxLength: 40 }),
  fc.constantFrom(undefined, null, true, -1, 0, 6, 2 ** 31, 2 ** 53),
);

/** Values that no field of any route accepts. */
export const invalidValueArbitrary = fc.oneof(
  fc
    .tuple(fc.string(), fc.constantFrom('\0', '\ud800'), fc.string())
    .map((parts) => parts.join('')),
  fc.integer({ max: -1 }),
  fc.constantFrom(1.5, 2 ** 31, 2 ** 53, 1e308, 'x'.repeat(20_000)),
  fc.jsonValue({ maxDepth: 1 }).map((value) => ({ value })),
  fc.jsonValue({ maxDepth: 1 }).map((value) => [[value]]),
);

export const headerValueArbitrary = fc.oneof(
  fc.string().map((text) => text.trim()),
  fc.constantFrom(
    'bytes=9-1',
    'bytes=0-1,4-5',
    `bytes=${'9'.repeat(30)}-`,
    'Bearer',
    'fe80::1%a.b',
  ),
  fc.constantFrom('gzip', 'br', 'application/json; charset=latin1', 'application/json; charset='),
);
