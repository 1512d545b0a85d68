import openapi from '../../server/openapi.json';
import { errors } from './en/errors';

interface Schema {
  $ref?: string;
  oneOf?: Schema[];
  properties?: { code?: { enum?: string[] } };
}

const schemas = openapi.components.schemas as unknown as Record<string, Schema>;

/** Returns each error code under `schema`, with the names of its parameters. */
function collectErrorCodes(schema: Schema | undefined): [code: string, parameterNames: string[]][] {
  if (schema?.$ref) return collectErrorCodes(schemas[schema.$ref.replace(/.*\//, '')]);
  if (schema?.oneOf) return schema.oneOf.flatMap(collectErrorCodes);
  const properties = schema?.properties ?? {};
  return (properties.code?.enum ?? []).map((code) => [code, Object.keys(properties)]);
}

const serverErrors = collectErrorCodes(schemas.ApiError);
const messages: Record<string, string | undefined> = errors;

it('finds the error codes in the OpenAPI document', () => {
  expect(serverErrors.map(([code]) => code)).toContain('not_found');
});

it('has a message for every error code of the server', () => {
  expect(serverErrors.map(([code]) => code).filter((code) => !messages[code])).toEqual([]);
});

it('uses only parameters that the server sends', () => {
  const unknownParameters = serverErrors.flatMap(([code, parameterNames]) =>
    (messages[code]?.match(/(?<={{)\w+/g) ?? [])
      .filter((name) => !parameterNames.includes(name))
      .map((name) => `${code}.${name}`),
  );

  expect(unknownParameters).toEqual([]);
});
