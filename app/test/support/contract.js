import Ajv from 'ajv/dist/2020';

import openApiDocument from '../../../server/openapi.json';

const { paths, components } = openApiDocument;
const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false });
const validatorsBySchema = new Map();

const EXAMPLES_BY_FORMAT = {
  uuid: '00000000-0000-4000-8000-000000000000',
  'date-time': '2027-01-01T12:00:00Z',
  date: '2027-01-01',
};
const EXAMPLES_BY_TYPE = { string: '', integer: 0, number: 0, boolean: false, array: [] };

export function getOperation(method, pathTemplate) {
  const operation = paths[pathTemplate]?.[method.toLowerCase()];
  if (!operation) throw new Error(`openapi.json has no operation ${method} ${pathTemplate}`);
  return operation;
}

export function assertMatchesSchema(schema, value, description) {
  if (!validatorsBySchema.has(schema)) validatorsBySchema.set(schema, ajv.compile({ ...schema, components }));
  const validateValue = validatorsBySchema.get(schema);
  if (!validateValue(value))
    throw new Error(`${description} violates openapi.json: ${ajv.errorsText(validateValue.errors)}`);
}

function buildEmptyValue(schema) {
  if (schema.$ref) return buildEmptyValue(components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf)
    return schema.anyOf.some(({ type }) => type === 'null') ? null : buildEmptyValue(schema.anyOf[0]);
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, property]) => [name, buildEmptyValue(property)]),
    );
  }
  if (schema.pattern && new RegExp(schema.pattern).test('0.00')) return '0.00';
  return (
    schema.const ?? schema.enum?.[0] ?? EXAMPLES_BY_FORMAT[schema.format] ?? EXAMPLES_BY_TYPE[schema.type]
  );
}

/** Returns a valid instance of the model `schemaName`. Fields that are not in `fields` are null, zero or empty. */
export function buildFixture(schemaName, fields = {}) {
  return { ...buildEmptyValue(components.schemas[schemaName]), ...fields };
}
