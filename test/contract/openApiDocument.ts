import Ajv2020 from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { readFileSync } from 'node:fs';

const documentPath = process.env.REDDIT_OPENAPI_PATH;
if (!documentPath) throw new Error('REDDIT_OPENAPI_PATH must be set. Run: npm run test:contract -- PATH');

const openApiDocument = JSON.parse(readFileSync(documentPath, 'utf8'));

// Strict mode rejects OpenAPI's annotation keywords, such as `example`.
const ajv = addFormats(new Ajv2020({ strict: false, allErrors: true })).addSchema(openApiDocument, 'openapi');

export function listEnumValues(schemaName) {
  return openApiDocument.components.schemas[schemaName].enum.filter((value) => value !== null);
}

/** Returns the node at `keys`, following each `$ref`, with the keys of its final location. */
function resolveNode(keys) {
  let current = { node: openApiDocument, keys: [] };
  for (const key of keys) {
    const node = current.node?.[key];
    current = node?.$ref ? resolveNode(node.$ref.split('/').slice(1)) : { node, keys: [...current.keys, key] };
  }
  return current;
}

function listSchemaViolations(label, schemaKeys, value) {
  const { node, keys } = resolveNode(schemaKeys);
  if (!node) return [`${label} is not documented`];
  const pointer = keys.map((key) => encodeURIComponent(String(key).replaceAll('/', '~1'))).join('/');
  const validate = ajv.getSchema(`openapi#/${pointer}`);
  if (validate(value)) return [];
  return validate.errors.map(
    (error) => `${label}${error.instancePath} ${error.message} ${JSON.stringify(error.params)}`,
  );
}

/** Returns the documented operation that serves `method` and `path`, or undefined. */
export function findOperation(method, path) {
  const methodKey = method.toLowerCase();
  const template = Object.keys(openApiDocument.paths).find(
    (candidate) =>
      openApiDocument.paths[candidate][methodKey] && new RegExp(`^${candidate.replace(/{\w+}/g, '[^/]+')}$`).test(path),
  );
  if (!template) return undefined;
  const { description, parameters = [], requestBody } = openApiDocument.paths[template][methodKey];
  const [, policyName, requestLimit] = /Policy Slug: (\S+) .*Quota: (\d+)/.exec(
    description.replace(/(<[^>]*>|\s)+/g, ' '),
  );
  const keys = ['paths', template, methodKey];
  return {
    name: `${method} ${template.replace(/{\w+}/g, '{id}')}`,
    template,
    keys,
    parameters: parameters.map((_, index) => resolveNode([...keys, 'parameters', index])),
    hasRequestBody: requestBody !== undefined,
    quota: { policyName, requestLimit: Number(requestLimit) },
  };
}

function decodeParameter(text, { type }) {
  if (type === 'array') return text.split(',');
  return type === 'integer' ? Number(text) : text;
}

function listParameterViolations(operation, location, values) {
  return Object.entries(values).flatMap(([name, text]) => {
    const parameter = operation.parameters.find(({ node }) => node.in === location && node.name === name);
    if (!parameter) return [`${location} parameter ${name} is not documented`];
    const schema = resolveNode([...parameter.keys, 'schema']);
    return listSchemaViolations(`${location} parameter ${name}`, schema.keys, decodeParameter(text, schema.node));
  });
}

const JSON_SCHEMA_KEYS = ['content', 'application/json', 'schema'];

/** Returns one message for each way in which a logged request or its response departs from the document. */
export function listViolations({ method, path, query, body, status, responseBody }) {
  const operation = findOperation(method, path);
  if (!operation) return [`${method} ${path} is not documented`];
  const { keys, template } = operation;
  const pathValues = new RegExp(template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')).exec(path).groups ?? {};
  const hasBody = body !== undefined || operation.hasRequestBody;
  // The log holds the body before serialization, which drops undefined values.
  const responseJson = JSON.parse(JSON.stringify(responseBody));
  return [
    ...listParameterViolations(operation, 'path', pathValues),
    ...listParameterViolations(operation, 'query', query),
    ...(hasBody ? listSchemaViolations('body', [...keys, 'requestBody', ...JSON_SCHEMA_KEYS], body) : []),
    ...listSchemaViolations(`response ${status}`, [...keys, 'responses', status, ...JSON_SCHEMA_KEYS], responseJson),
  ].map((message) => `${operation.name}: ${message}`);
}
