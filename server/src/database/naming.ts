import { memoize } from '@hearthcut/core/memoize';
import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';

// The code is in camelCase and the schema in snake_case. Kysely's CamelCasePlugin does the same
// conversion by copying every query tree and every result, which costs more than the query.

export function toCamelCase(name: string): string {
  return name.replace(/_([a-z\d])/g, (_match, letter: string) => letter.toUpperCase());
}

/** Only a key can match, because inside a JSON string a quotation mark follows a backslash. */
const SNAKE_CASE_KEY_SUFFIX = /_\w{1,63}":/g;

export function parseJsonWithCamelCaseKeys(text: string): unknown {
  return JSON.parse(text.includes('_') ? text.replace(SNAKE_CASE_KEY_SUFFIX, toCamelCase) : text);
}

const toSnakeCase = memoize((name: string) => name.replace(/[A-Z]/g, '_$&').toLowerCase());

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(toSnakeCase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}
