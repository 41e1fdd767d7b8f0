import fc from 'fast-check';

/** A longer search: `FUZZ_SEED=7 FUZZ_RUNS=500 npm test -- tests/server/fuzz`. */
export const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 25),
  // A request changes the server's state, so shrinking would not repeat the failure faithfully.
  endOnFailure: true,
};

export const FUZZ_TIMEOUT_MS = 60_000 + FUZZ_PARAMETERS.numRuns * 1_000;

/** Each is legal for some schema, but troubles Firestore, Auth, `Date`, `URL` or an object key. */
// prettier-ignore
const EDGE_STRINGS = [
  '', ' ', '\0', '\n', '\ud800', '.', '..', '/', 'a/b', '%', '%{field}', '=1+1', '１２３', '😀',
  '__name__', '__proto__', 'constructor', 'x'.repeat(128), 'あ'.repeat(100), 'x'.repeat(1_501),
  '0000000000', '000000000000', '0', '-1', '1e999', 'true',
  '0000-01-01', '9999-12-31', '2027-02-29', '2999-12', '0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-14:00',
  'https://', 'https://[', 'http://example.jp', 'mailto:a', 'a@b', "o'a+b@example.jp", '+81', '+999999999999',
];

const EDGE_NUMBERS = [
  0,
  -1,
  1,
  0.5,
  90,
  180,
  1e5,
  1e6,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 53,
  1e308,
  5e-324,
];

const edgeString = fc.constantFrom(...EDGE_STRINGS);

/** Values of the same type as `value`, which often pass its schema. */
function createSimilarValue(value) {
  if (typeof value === 'number') return fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.integer());
  if (typeof value === 'boolean') return fc.boolean();
  if (Array.isArray(value)) {
    return fc.constantFrom([], [...value, ...value], Array(200).fill(value[0]));
  }
  if (typeof value !== 'string') return fc.constantFrom({}, null);
  return fc.oneof(
    { arbitrary: edgeString, weight: 3 },
    edgeString.map((suffix) => value + suffix),
    fc.nat(value.length).map((length) => value.slice(0, length)),
    fc.string({ unit: 'binary' }),
  );
}

function listPaths(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** An undefined `replacement` removes the field. */
function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

/** `valid` with one field at any depth changed, so that the others carry it past the schema. */
export function createMutation(valid) {
  return fc.constantFrom(...listPaths(valid)).chain((path) => {
    const original = path.reduce((parent, key) => parent[key], valid);
    return fc
      .oneof(
        { arbitrary: createSimilarValue(original), weight: 6 },
        fc.jsonValue({ maxDepth: 2 }),
        fc.constant(undefined),
      )
      .map((replacement) => replaceAtPath(valid, path, replacement));
  });
}

/** `valid` with a few bytes overwritten, or cut short. */
export function createByteMutation(valid) {
  const edits = fc.array(fc.tuple(fc.nat(valid.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  return fc.oneof(
    fc.nat(valid.length).map((length) => valid.subarray(0, length)),
    {
      weight: 4,
      arbitrary: edits.map((changes) =>
        Object.assign(Buffer.from(valid), Object.fromEntries(changes)),
      ),
    },
  );
}
