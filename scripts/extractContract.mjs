import lodash from 'lodash';

const { isEmpty, mapValues, omitBy, pick } = lodash;

const CONSTRAINT_KEYWORDS = [
  'enum',
  'default',
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'pattern',
  'x-accepted-units',
];

function extractConstraints(schema) {
  const constraints = pick(schema, CONSTRAINT_KEYWORDS);
  if (constraints.enum) {
    constraints.enum = constraints.enum.filter((value) => value !== null);
  }
  return Object.assign(
    constraints,
    extractByName(schema.properties),
    ...(schema.allOf ?? []).map(extractConstraints),
  );
}

function extractByName(schemasByName = {}) {
  return omitBy(mapValues(schemasByName, extractConstraints), isEmpty);
}

/**
 * The enums and limits of an OpenAPI document, by schema and property name, such as
 * `HeadCount.maximum` and `ProfileChanges.pseudonym.maxLength`. A `$ref` is not followed: its
 * constraints are under the name of the schema that it refers to.
 */
export function extractContract(document) {
  return extractByName(document.components.schemas);
}
