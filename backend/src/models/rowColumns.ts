import {
  messageSchema,
  outlineItemSchema,
  sectionSchema,
  sermonSchema,
  threadDocSchema,
  userSchema,
} from '@tertius/core/schemas';
import { getTableColumns } from 'drizzle-orm';
import { users } from './tables/accounts';
import { messages, threads } from './tables/chat';
import { outlineItems, sections, sermons } from './tables/sermons';

/** The columns of a table that its row schema names, so nothing private is ever selected. */
function columnsOf<Name extends string, Columns extends Record<Name, unknown>>(
  schema: { shape: Record<Name, unknown> },
  columns: Columns,
) {
  const named = Object.entries(columns).filter(([name]) => name in schema.shape);
  return Object.fromEntries(named) as Pick<Columns, Name>;
}

export const sermonColumns = columnsOf(sermonSchema, getTableColumns(sermons));
export const sectionColumns = columnsOf(sectionSchema, getTableColumns(sections));
export const outlineColumns = columnsOf(outlineItemSchema, {
  ...getTableColumns(outlineItems),
  sectionId: outlineItems.id,
});
export const threadColumns = columnsOf(threadDocSchema.shape.thread, getTableColumns(threads));
export const messageColumns = columnsOf(messageSchema, getTableColumns(messages));
export const userColumns = columnsOf(userSchema, getTableColumns(users));
