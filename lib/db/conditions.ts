import type { SqlValue } from './driver';

/** Part of a WHERE clause. Whatever a user typed travels in `params`. */
export interface Condition {
  sql: string;
  params: SqlValue[];
}

export const condition = (sql: string, ...params: SqlValue[]): Condition => ({ sql, params });

type Part = Condition | false | null | undefined | '';

function joined(operator: string, whenEmpty: string, parts: Part[]): Condition {
  const conditions = parts.filter((part): part is Condition => Boolean(part));
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || whenEmpty})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

export const every = (...parts: Part[]): Condition => joined('AND', 'TRUE', parts);

export const some = (...parts: Part[]): Condition => joined('OR', 'FALSE', parts);
