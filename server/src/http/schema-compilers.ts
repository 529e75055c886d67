import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) =>
  validatorCompiler({ ...route, schema: z.compile(route.schema) });

/**
 * Checks a reply and strips the fields that its schema does not list. The type provider's own
 * serializer encodes where this one parses, and zod compiles only parsing.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  const compiledSchema = z.compile(schema);
  return (payload) => {
    const { data, error } = compiledSchema.safeParse(payload);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};
