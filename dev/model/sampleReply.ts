import type { Reading } from './readPrompt';
import { samplePlan } from './samplePlan';
import { answerAbout, outlineFrom, revisedBody, sectionBody, versesOf } from './sampleProse';
import { sampleTurn } from './sampleTurn';

const withOutline = (body: string) => ({
  paragraphs: body.split('\n\n'),
  outline: outlineFrom(body),
});

/** What an obedient model would send for a prompt, made from stock words and the real passage. */
export function sampleReply(reading: Reading, lengthFactor: number): object {
  switch (reading.task) {
    case 'plan':
      return samplePlan(reading);
    case 'turn':
      return sampleTurn(reading);
    case 'section':
      return withOutline(sectionBody(reading, lengthFactor));
    case 'revise':
      return withOutline(revisedBody(reading));
    case 'retitle':
      return { title: `${reading.tag('current')} (sample revision)` };
    case 'outline':
      return { heading: 'Sample heading', outline: outlineFrom(reading.tag('current')) };
    case 'summarise':
      return { bigIdea: 'Sample big idea: these words can bear the weight of an ordinary week.' };
    default:
      return { answer: answerAbout(versesOf(reading, 'passage'), reading.tag('request')) };
  }
}
