import { STATUS_CODES } from 'node:http';
import { createRequire } from 'node:module';
import * as z from 'zod';
import { may } from '../../protocol/access.js';
import { RECORD_SCHEMAS } from '../../protocol/recordSchemas.js';
import { errorReply, STORED_RECORDS } from '../../protocol/replySchemas.js';
import { OPERATIONS } from './operations.js';

const { version } = createRequire(import.meta.url)('../../package.json');

const JSON_TYPE = 'application/json';
const AS_SENT = { io: 'input' };
const uri = name => `#/components/schemas/${name}`;

const ERRORS_OF_ANY = {
  403: ['https_required'],
  500: ['server_error'],
  507: ['storage_full'],
};
const ERRORS_OF_TOKENS = { 401: ['not_signed_in'], 403: ['forbidden'] };
const ERRORS_OF_INPUT = { 400: ['invalid'] };
const ERRORS_OF_BODIES = { 413: ['too_large'], 415: ['unsupported_type'] };

function parametersOf(place, schema) {
  if (!schema) return [];
  const { properties, required = [] } = z.toJSONSchema(schema, AS_SENT);
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function errorResponses(...groups) {
  const codesByStatus = {};
  for (const [status, codes] of groups.flatMap(group =>
    Object.entries(group || {}),
  )) {
    (codesByStatus[status] ??= []).push(...codes);
  }
  return Object.entries(codesByStatus).map(([status, codes]) => {
    const schema = {
      $ref: uri('error'),
      properties: { code: { enum: codes } },
    };
    return [
      status,
      {
        description: STATUS_CODES[status],
        content: { [JSON_TYPE]: { schema } },
      },
    ];
  });
}

function describeRoute({ access, schema = {} }, operation, refer) {
  const { operationId, summary, reply, errors, body = schema.body } = operation;
  const { bodyType = JSON_TYPE, replyType = JSON_TYPE } = operation;
  const needsToken = !may(null, access);
  const parameters = [
    ...parametersOf('path', schema.params),
    ...parametersOf('query', schema.querystring),
  ];
  const content = (type, suffix, zodSchema) => ({
    [type]: { schema: refer(operationId + suffix, zodSchema) },
  });
  return {
    operationId,
    summary,
    security: needsToken ? [{ token: [] }] : [],
    parameters,
    requestBody: body && {
      required: true,
      content: content(bodyType, 'Request', body),
    },
    responses: Object.fromEntries([
      [200, { description: 'OK', content: content(replyType, 'Reply', reply) }],
      ...errorResponses(
        errors,
        needsToken && ERRORS_OF_TOKENS,
        (body || parameters.length > 0) && ERRORS_OF_INPUT,
        body && ERRORS_OF_BODIES,
        ERRORS_OF_ANY,
      ),
    ]),
  };
}

/** The API's routes, among those of the route table, as OpenAPI 3.1. */
export function describeApi(routeTable, publicUrl = '/') {
  const named = z.registry();
  function refer(id, schema) {
    named.add(schema, { id });
    return { $ref: uri(id) };
  }
  refer('error', errorReply);
  for (const [type, schema] of Object.entries(RECORD_SCHEMAS)) {
    refer(`${type}Data`, schema);
    refer(type, STORED_RECORDS[type]);
  }

  const paths = {};
  for (const route of routeTable) {
    const operation = OPERATIONS[`${route.method} ${route.url}`];
    if (!operation) continue;
    const path = (paths[route.url.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = describeRoute(route, operation, refer);
  }

  const { schemas } = z.toJSONSchema(named, { ...AS_SENT, uri });
  for (const schema of Object.values(schemas)) {
    // Each is a part of this document, not a document of its own.
    delete schema.$id;
    delete schema.$schema;
  }
  return {
    openapi: '3.1.0',
    info: { title: 'CCA Capture API', version },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas,
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  };
}
