import { z } from 'zod';

import { branchProfileSchema } from '@contract/branch';
import { FUNCTIONS_REGION, pairingPayloadSchema } from '@contract/callables';
import { branchPatchSchema } from '@contract/pos/branchPatch';
import { posDecimalSchema } from '@contract/pos/fields';
import { createPublishRequestSchema } from '@contract/pos/publishRequest';
import {
  deviceListSchema,
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  publishResponseSchema,
} from '@contract/pos/responses';

/** Describes the POS API in OpenAPI 3.1, from the schemas that the server uses. */
export function createOpenApiDocument() {
  const registry = z.registry<{ id: string }>();
  registry.add(posDecimalSchema, { id: 'Decimal' });

  function registerContent(id: string, schema: z.ZodType) {
    registry.add(schema, { id });
    return { 'application/json': { schema: { $ref: getSchemaUri(id) } } };
  }

  // The time zone affects how a datetime is parsed, not its schema.
  const publishRequest = registerContent(
    'PublishRequest',
    createPublishRequestSchema({ timeZone: 'UTC' }),
  );
  const publishResponse = registerContent('PublishResponse', publishResponseSchema);
  const branch = registerContent('Branch', branchProfileSchema);
  const branchPatch = registerContent('BranchPatch', branchPatchSchema);
  const pairingCode = registerContent('PairingCode', pairingPayloadSchema);
  const devices = registerContent('DeviceList', deviceListSchema);
  const empty = registerContent('Empty', z.object({}));
  const error = registerContent('Error', errorResponseSchema);

  return {
    openapi: '3.1.0',
    info: { title: 'Tillsight POS API', version: '1' },
    servers: [
      {
        url: `https://${FUNCTIONS_REGION}-{projectId}.cloudfunctions.net/handlePosRequest`,
        variables: { projectId: { default: 'your-project-id' } },
      },
    ],
    security: [{ apiKey: [] }],
    paths: {
      '/v1/records': {
        post: describeOperation(
          'publishRecords',
          'Publish records and deletions',
          publishResponse,
          publishRequest,
        ),
      },
      '/v1/branch': {
        get: describeOperation('getBranch', 'Read the branch settings', branch),
        patch: describeOperation('updateBranch', 'Change the branch settings', branch, branchPatch),
      },
      '/v1/pairing-codes': {
        post: describeOperation('createPairingCode', 'Create a QR payload', pairingCode),
      },
      '/v1/devices': { get: describeOperation('listDevices', 'List the paired devices', devices) },
      '/v1/devices/{id}': {
        parameters: [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }],
        delete: describeOperation('revokeDevice', 'Revoke a device', empty),
      },
    },
    components: {
      securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'The request failed.', content: error } },
      schemas: convertSchemas(registry),
    },
  };
}

function getSchemaUri(id: string): string {
  return `#/components/schemas/${id}`;
}

function describeOperation(
  operationId: string,
  summary: string,
  response: object,
  request?: object,
) {
  const errorResponses = Object.values(HTTP_STATUS_BY_ERROR_CODE).map((status) => [
    status,
    { $ref: '#/components/responses/Error' },
  ]);
  return {
    operationId,
    summary,
    ...(request && { requestBody: { required: true, content: request } }),
    responses: {
      200: { description: 'The request succeeded.', content: response },
      ...Object.fromEntries(errorResponses),
    },
  };
}

function convertSchemas(registry: z.core.$ZodRegistry<{ id: string }>) {
  const { schemas } = z.toJSONSchema(registry, { io: 'input', uri: getSchemaUri });
  // These two keywords belong to a standalone schema; a fragment is not a valid `$id`.
  return Object.fromEntries(
    Object.entries(schemas).map(([id, { $id, $schema, ...schema }]) => [id, schema]),
  );
}
