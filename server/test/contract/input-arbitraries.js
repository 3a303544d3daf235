import fc from 'fast-check';
import get from 'lodash-es/get.js';
import { contract } from '../../src/contract.js';

const MALFORMED_VALUES = [
  ...[undefined, null, true, [], {}, [null], [['nested']], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e999', 'NaN'],
  ...['', ' ', '\0', '\u200B', '\uD83D', '__proto__', 'constructor', '%', '../..'],
  ...["' OR 1=1 --", '" OR * NEAR(', '(.*+[\\', 'a'.repeat(5000)],
];
const BOUNDARY_DATES = ['2000-01-01', '2030-03-01', '2032-02-29', '2031-02-29', '2999-12-31'];
// Decode as keys of the wrong type, length or magnitude.
const CURSORS = ['[]', '[-1]', '[0.5,"",0]', '[1e999,1e999,1e999]', '[0,0,""]', 'null'].map((key) =>
  Buffer.from(key).toString('base64url'),
);

function resolveReference(node) {
  return node.$ref ? get(contract, node.$ref.split('/').slice(1)) : node;
}

function listProperties(reference) {
  const { allOf = [], properties = {} } = resolveReference(reference);
  return [...allOf.flatMap(listProperties), ...Object.entries(properties)];
}

/** The values at and just past each bound that the schema states. */
function listBoundaryValues(reference) {
  const schema = resolveReference(reference);
  const { type, format, minimum, maximum, maxLength, items } = schema;
  if (schema.enum) return schema.enum;
  if (format === 'date') return BOUNDARY_DATES;
  if (type === 'boolean') return [true, false];
  if (maximum !== undefined) return [minimum - 1, minimum, maximum, maximum + 1];
  if (type === 'array') {
    const values = listBoundaryValues(items);
    return [[], values, [values[0]], [values[0], values[0]]];
  }
  if (maxLength) return ['a', '🐖'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
  return ['00000', '00501', '99950', '96799'];
}

/** Each place that takes a value, as `{ location, name, schema }`. */
export function listInputFields({ parameters, bodySchema }) {
  const bodyFields = bodySchema ? listProperties(bodySchema) : [];
  return [
    ...parameters.map(resolveReference).map((field) => ({ ...field, location: field.in })),
    ...bodyFields.map(([name, schema]) => ({ location: 'body', name, schema })),
  ];
}

/** A URL or a header can carry only text, and a header only ASCII. */
function encodeValue(location, value) {
  if (location === 'body' || (location === 'query' && value === undefined)) return value;
  if (location === 'query' && Array.isArray(value)) {
    return value.map((item) => encodeValue('path', item));
  }
  const text = (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed();
  return location === 'header' ? encodeURIComponent(text) : text;
}

function createFieldChangeArbitrary({ location, name, schema }) {
  const boundaryValues = name === 'cursor' ? CURSORS : listBoundaryValues(schema);
  return fc
    .oneof(
      { weight: 5, arbitrary: fc.constantFrom(...boundaryValues) },
      { weight: 3, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    )
    .map((value) => ({ location, name, value: encodeValue(location, value) }));
}

/** Yields one or two changes to a valid input. A change without `name` replaces its location. */
export function createChangesArbitrary(operation) {
  const changes = fc.oneof(
    ...listInputFields(operation).map(createFieldChangeArbitrary),
    createFieldChangeArbitrary({ location: 'query', name: 'unknown', schema: {} }),
    fc.constantFrom(...MALFORMED_VALUES).map((value) => ({ location: 'body', value })),
  );
  return fc.array(changes, { minLength: 1, maxLength: 2 });
}

export function applyChanges(input, changes) {
  const changedInput = { ...input };
  for (const { location, name, value } of changes) {
    changedInput[location] = name ? { ...changedInput[location], [name]: value } : value;
  }
  return changedInput;
}
