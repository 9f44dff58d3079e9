import { z } from 'zod';
import type { Job } from './job';
import { conversationBlock, convictionsBlock, requestBlocks } from './prompting/material';
import { template } from './prompting/templates';
import { ANSWER_WORDS, prose } from './replies';
import { passageBlocks } from './scripture/grounding';
import type { PassageInput } from './types';

/** Answers a question about a passage from its text, context, lexicon entries and related verses. */
export async function answerQuestion(
  { ask, quoter, transcript }: Job,
  { reference, question, history, voice }: PassageInput,
) {
  const part = transcript.addPart();
  const prompt = {
    briefing: {
      system: template('study'),
      blocks: [convictionsBlock(voice), ...(await passageBlocks([reference]))],
    },
    material: [conversationBlock(history, 3000), ...(await requestBlocks(question))],
    task: 'answer',
    instructions: template('answer', { words: ANSWER_WORDS }),
    replyWords: ANSWER_WORDS,
  };
  const reply = await ask({
    prompt: () => prompt,
    reply: z.object({ answer: prose }),
    preview: async (soFar) => part.show(await quoter.preview(soFar.get('answer'))),
    invalid: 'invalid_answer',
  });
  const answer = await quoter.expand(reply.answer);
  part.finish(answer);
  return { answer };
}
