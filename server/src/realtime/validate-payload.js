import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { contract } from '../contract.js';
import { createValidationError } from '../errors.js';

// OpenAPI adds keywords to JSON Schema, which strict mode would refuse.
const ajv = addFormats(new Ajv({ strict: false })).addSchema(contract, 'contract');

export function validatePayload(schemaName, payload) {
  const validate = ajv.getSchema(`contract#/components/schemas/${schemaName}`);
  if (validate(payload)) return;

  const [{ instancePath, params, message }] = validate.errors;
  const field = instancePath.split('/')[1] ?? params.missingProperty ?? params.additionalProperty;
  throw createValidationError(field, `payload${instancePath} ${message}`);
}
