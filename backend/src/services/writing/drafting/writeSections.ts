import { sectionsToRefit } from './fit';
import type { PlannedSection } from './plan';
import { sectionsSoFar, writeSection, type Desk } from './writeSection';

const REFIT_ROUNDS = 2;

const asShown = ({ heading }: PlannedSection, body = '') =>
  heading && body ? `**${heading}**\n\n${body}` : body;

/** Writes every section that the plan asks for, all at once, and then fits them to the length. */
export async function writeSections(desk: Desk): Promise<PlannedSection[]> {
  const { plan, checkpoint } = desk;
  const { transcript, quoter } = desk.job;
  const tasks = plan.sections.flatMap((section) =>
    section.work ? [{ section, work: section.work, part: transcript.addPart() }] : [],
  );
  const fitting = transcript.addPart();

  function showFinished() {
    const finished = tasks.filter(({ section }) => checkpoint.written(section.key));
    for (const { section, part } of finished) {
      part.finish(asShown(section, checkpoint.written(section.key)?.body));
    }
    if (tasks.length > 0) transcript.setProgress({ written: finished.length, total: tasks.length });
  }

  showFinished();
  await Promise.all(
    tasks.map(async ({ section, work, part }) => {
      if (checkpoint.written(section.key)) return;
      await writeSection(desk, section, work, async (written) => {
        if (part.reached) part.show(asShown(section, await quoter.preview(written)));
      });
      showFinished();
    }),
  );

  for (let round = 0; round < REFIT_ROUNDS; round++) {
    const refits = sectionsToRefit(plan, sectionsSoFar(desk)).map(({ key }) => key);
    if (refits.length === 0) break;
    fitting.show('*Fitting this to the length…*');
    await Promise.all(
      tasks
        .filter(({ section }) => refits.includes(section.key))
        .map(({ section, work }) => writeSection(desk, section, work)),
    );
  }

  // The first text stays in view during a refit, and is replaced in one step.
  transcript.together(() => {
    showFinished();
    fitting.finish('');
  });
  return sectionsSoFar(desk);
}
