import { listExportRecords, listVersionsOf } from '../../models/accountData';
import type { Database } from '../../models/database';
import { pullPage } from '../../models/pull';
import { findUser, toUser } from '../../models/users';
import type { Deps } from '../deps';
import { notFound } from '../errors';

/** Everything in an account as one JSON document, in pieces, so that any library fits in memory. */
export async function* accountData({ db }: Deps, userId: string): AsyncGenerator<string> {
  const user = await findUser(db, userId);
  if (!user) throw notFound();
  yield `{\n"user": ${readable(toUser(user))},\n"sermons": `;
  yield* arrayOf(sermonsOf(db, userId));
  yield ',\n"threads": ';
  yield* arrayOf(threadsOf(db, userId));
  yield `,\n"exports": ${readable(await listExportRecords(db, userId))}\n}\n`;
}

const readable = (value: unknown) => JSON.stringify(value, null, 2);

async function* arrayOf(items: AsyncIterable<unknown>) {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield separator + readable(item);
    separator = ',\n';
  }
  yield ']';
}

async function* pagesOf(db: Database, userId: string) {
  let page = await pullPage(db, userId, { since: 0, after: 0 });
  while (page) {
    yield page;
    page = page.more ? await pullPage(db, userId, page.next) : null;
  }
}

async function* sermonsOf(db: Database, userId: string) {
  for await (const { sermons } of pagesOf(db, userId)) {
    for (const doc of sermons) {
      const sectionIds = doc.sections.map((section) => section.id);
      yield { ...doc, versions: await listVersionsOf(db, userId, sectionIds) };
    }
  }
}

async function* threadsOf(db: Database, userId: string) {
  for await (const { threads } of pagesOf(db, userId)) yield* threads;
}
