import committedDocument from '../docs/openapi.json';
import { createOpenApiDocument } from './openApiDocument';

it('matches docs/openapi.json, which `npm run docs:openapi` regenerates', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
