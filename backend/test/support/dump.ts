import type { Database } from '../../src/models/database';

/** Every row of every table, one a line, in a steady order. */
async function dumpRows(db: Database): Promise<string[]> {
  const tables = await db.$client.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const lines: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } = await db.$client.query(`select t::text as line from ${name} t`);
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.sort();
}

export async function rowsHolding(db: Database, ...texts: string[]): Promise<string[]> {
  return (await dumpRows(db)).filter((line) => texts.some((text) => line.includes(text)));
}
