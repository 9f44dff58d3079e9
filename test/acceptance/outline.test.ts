import { test } from 'vitest';
import { ask } from '../../backend/test/support/events';
import { openSermon } from '../support/sermonScreen';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

test('every section of a drafted sermon appears with a heading and large speaker notes', async () => {
  const view = await openSermon(app, 'outline', {
    sections: [],
    title: 'Luke 15',
    sourceText: 'Luke 15',
    targetLengthMin: 15,
  });
  const { page, account, sermonId } = view;
  await expect(page.getByText('No outline yet')).toBeVisible();
  await ask(app.server.url, account.token, 'sermon', { sermonId });
  await page.reload();

  const { sermon, sections, outline } = await view.onServer();
  const groups = page.getByRole('group');
  await expect(groups).toHaveCount(sections.length);
  for (const [index, { heading }] of sections.entries()) {
    const notes = outline[index].speakerNotes.split('\n');
    await expect(groups.nth(index).getByRole('heading')).toHaveText(heading || sermon.title);
    await expect(groups.nth(index).getByRole('listitem')).toContainText(notes);
    await expect(groups.nth(index).getByText(notes[0]).last()).toHaveCSS('font-size', '22px');
  }
  expect(await view.accessibilityFaults()).toEqual([]);
});

test('a hand edit marks its item out of date; regenerating keeps notes corrected offline', async () => {
  const { page, context, button, field, group, press } = await openSermon(app, 'edit', {
    sections: 4,
  });
  await field('Point text').fill('The father ran. He did not wait for the speech.');
  await press('Outline');
  await expect(page.getByText('Out of date')).toHaveCount(1);
  await expect(group('Point')).toContainText('Out of date');

  await context.setOffline(true);
  await expect(button('Regenerate outline')).toBeDisabled();
  await press('Edit notes for Introduction');
  await field(/^Note for/)
    .nth(1)
    .fill('Pause here,');
  await page.keyboard.type(' and look up.');
  await press('Finish editing notes for Introduction');
  await expect(field(/^Note for/)).toHaveCount(0);
  await expect(group('Introduction').getByRole('listitem').nth(1)).toContainText(
    'Pause here, and look up.',
  );

  await context.setOffline(false);
  await press('Regenerate outline');
  await expect(group('Introduction')).toContainText(
    /Your earlier notes.*Pause here, and look up\./s,
  );
  await expect(page.getByText('Out of date')).toHaveCount(0);

  await press('Remove');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(group('Introduction')).not.toContainText('Pause here, and look up.');
});
