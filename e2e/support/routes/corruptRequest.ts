import fc from 'fast-check';
import type { RouteRequest } from './routeTypes.ts';

type Path = string[];

const EDGE_NUMBERS = [
  0,
  -1,
  1,
  0.005,
  1e-320,
  2 ** 31 - 1,
  2 ** 31,
  1e13,
  -1e13,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
];
const EDGE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\uD800', 'a\uDFFF', '\r\n', '%', '\\', "';--", '{{name}}', '$t(a)'],
  ...['__proto__', 'constructor', 'x'.repeat(5001), '-1', '1e999', 'NaN', '+99:99'],
  ...['0000-01-01', '1970-01-01', '2027-02-30', '2199-12-31', '9999-12-31'],
  ...['00000000-0000-0000-0000-000000000000', '/images/00000000-0000-0000-0000-000000000000'],
  ...['payment', 'iou', 'exact', 'percent', 'weekly', 'future', 'online', 'JPY', 'BHD'],
];
const EDGE_STRUCTURES = [
  ...[undefined, null, true, {}, [], [null], [{}]],
  Array(2000).fill({}),
  JSON.parse('{"__proto__":{"isPro":true}}'),
  JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
];

const textArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

/** One edit of a request. Most keep the value's type, so that they get past the schema. */
export const corruptionArbitrary = fc.noBias(
  fc.record({
    operation: fc.constantFrom('keepType', 'keepType', 'changeType', 'splice', 'copyField'),
    pathIndex: fc.nat(),
    offset: fc.nat(),
    number: fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double({ noNaN: true })),
    text: textArbitrary,
    value: fc.oneof(
      fc.constantFrom(...EDGE_STRUCTURES, ...EDGE_NUMBERS),
      textArbitrary,
      fc.jsonValue(),
    ),
  }),
);

interface Corruption {
  operation: string;
  pathIndex: number;
  offset: number;
  number: number;
  text: string;
  value: unknown;
}

function listFields(value: unknown, path: Path): { path: Path; value: unknown }[] {
  const hasFields = typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
  const children = hasFields ? Object.entries(value) : [];
  return [
    { path, value },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

function replaceField(parent, [key, ...path]: Path, value: unknown) {
  if (key === undefined) return value;
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  return Object.assign(copy, { [key]: replaceField(parent[key], path, value) });
}

/** Overwrites part of a string or a file, or repeats the items of an array. */
function spliceValue(original: unknown, { offset, text, value }: Corruption): unknown {
  if (Array.isArray(original))
    return Array(offset % 120)
      .fill(original)
      .flat();
  if (typeof original === 'string') {
    const index = offset % (original.length + 1);
    return original.slice(0, index) + text + original.slice(index + text.length);
  }
  if (!Buffer.isBuffer(original)) return value;
  const copy = Buffer.from(original);
  copy.write(text, offset % copy.length);
  return copy;
}

function corruptValue(original: unknown, corruption: Corruption): unknown {
  const { operation, number, text, value } = corruption;
  if (operation === 'splice') return spliceValue(original, corruption);
  if (operation === 'changeType') return value;
  if (typeof original === 'boolean') return !original;
  return typeof original === 'number' ? number : text;
}

/** Returns a copy of `request` with one path parameter, query parameter or part of the body changed. */
export function corruptRequest(request: RouteRequest, corruption: Corruption): RouteRequest {
  const fields = [
    ...listFields(request.params, ['params']).slice(1),
    ...listFields(request.query, ['query']).slice(1),
    ...(request.body === undefined ? [] : listFields(request.body, ['body'])),
  ];
  const target = fields[corruption.pathIndex % fields.length];
  const value =
    corruption.operation === 'copyField'
      ? fields[corruption.offset % fields.length].value
      : corruptValue(target.value, corruption);
  return replaceField(request, target.path, value);
}
