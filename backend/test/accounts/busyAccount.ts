import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { pushChanges, seedSermon } from '../../../test/support/sermons';
import { ask } from '../support/events';

/** An account that has used every feature, with one private word in each thing that it wrote. */
export async function busyAccount(server) {
  const account = await server.signUp();
  const secret = `Widow${randomUUID().slice(0, 8)}`;
  const { sermonId, sections } = await seedSermon(account, {
    title: secret,
    notes: secret,
    targetLengthMin: 15,
  });
  const sectionId = sections[1].id;
  const deleted = await seedSermon(account, { title: `${secret} deleted` });

  for (const body of [`${secret} first thought`, `Quite another opening for ${secret}`]) {
    await account.call('PATCH', `/sections/${sectionId}`, {
      body,
      updatedAt: new Date().toISOString(),
    });
  }
  await pushChanges(account, [
    { type: 'sermon.delete', sermonId: deleted.sermonId },
    { type: 'export.record', sermonId, format: 'clipboard', content: 'full' },
    { type: 'account.update', preaching: { style: secret } },
  ]);
  const revision = await ask(server.url, account.token, 'sermon', {
    sermonId,
    message: `Make it more hopeful for ${secret}`,
  });
  const answer = await ask(server.url, account.token, 'passage', {
    passageRef: 'Romans 8:28',
    question: `Will this comfort ${secret}?`,
  });
  expect([revision.event, answer.event]).toEqual(['done', 'done']);
  await server.call('POST', '/auth/forgot-password', { email: account.email });
  await server.call('POST', '/auth/login', { email: account.email, password: secret });

  return { ...account, secret, sermonId, sectionId, requestId: revision.requestId };
}
