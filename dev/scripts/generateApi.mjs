// Writes server/openapi.json from the routes, then the app's types and input rules from it.
// With --check, it writes nothing and fails if a file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const RULE_KEYWORDS = [
  'minLength',
  'maxLength',
  'pattern',
  'minimum',
  'exclusiveMinimum',
  'maximum',
  'maxItems',
  'enum',
];

const documentText = execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.export_openapi'], {
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const document = JSON.parse(documentText);
const { schemas } = document.components;
const operations = Object.values(document.paths).flatMap(Object.values);

function listReferencedNames(node) {
  return [...JSON.stringify(node).matchAll(/#\/components\/schemas\/(\w+)/g)].map((match) => match[1]);
}

function buildFieldRule(property, isRequired) {
  const variant = property.anyOf?.[0] ?? property;
  const schema = { ...property, ...(variant.$ref ? schemas[listReferencedNames(variant)[0]] : variant) };
  const isNullable = property.anyOf?.some(({ type }) => type === 'null') ?? false;
  const type = schema.format === 'decimal' ? 'decimal' : schema.type;
  const keywords = RULE_KEYWORDS.filter((keyword) => keyword in schema);
  return {
    type,
    required: type === 'string' ? schema.minLength > 0 : isRequired && !isNullable,
    ...Object.fromEntries(keywords.map((keyword) => [keyword, schema[keyword]])),
  };
}

/** Returns the field rules of each request model, by the model's name. */
function buildModelRules() {
  const requestBodies = operations.map((operation) => operation.requestBody);
  const schemaNames = new Set(listReferencedNames([requestBodies, document['x-socket-inputs']]));
  // A Set's iterator also visits the names added here, so nested models are included at any depth.
  for (const name of schemaNames)
    listReferencedNames(schemas[name]).forEach((nested) => schemaNames.add(nested));

  const rules = {};
  for (const name of [...schemaNames].sort()) {
    const { properties, required = [] } = schemas[name];
    for (const [fieldName, property] of Object.entries(properties ?? {})) {
      rules[name] ??= {};
      rules[name][fieldName] = buildFieldRule(property, required.includes(fieldName));
    }
  }
  return rules;
}

/** Returns the rule of the `q` parameter. The app has one search field, so all operations must share the rule. */
function buildSearchRule() {
  const parameters = operations.flatMap((operation) => operation.parameters ?? []);
  const rules = parameters
    .filter(({ name }) => name === 'q')
    .map(({ schema }) => buildFieldRule(schema, false));
  const maxLengths = new Set(rules.map((rule) => rule.maxLength));
  if (maxLengths.size !== 1) throw new Error(`q must have one maxLength, got ${[...maxLengths].join(', ')}`);
  return rules[0];
}

const inputRules = { ...buildModelRules(), SearchQuery: { q: buildSearchRule() } };
const typeOptions = { rootTypes: true, rootTypesNoSchemaPrefix: true, defaultNonNullable: false };
const contentsByPath = {
  'server/openapi.json': documentText,
  'app/src/services/generated/api.d.ts':
    COMMENT_HEADER + astToString(await generateTypes(documentText, typeOptions)),
  'app/src/services/generated/inputRules.json': `${JSON.stringify(inputRules, null, 2)}\n`,
};

for (const [path, content] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale; run \`npm run api:generate\``);
    process.exitCode = 1;
  }
}
