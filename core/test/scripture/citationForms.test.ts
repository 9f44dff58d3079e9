import { expect, test } from 'vitest';
import { checkQuotations, formatReferences } from '../../src/scripture';

// Ways of crediting WORDS to Romans 8:28.
const FORMS = [
  '“WORDS” (Romans 8:28).',
  '"WORDS." (Rom. viii. 28.) So we wait.',
  "'WORDS.' --ROM. viii. 28.",
  '‘WORDS’ (Romans 8:28, KJV)',
  '«WORDS» [Romans 8:28]',
  '„WORDS“ (Romans 8:28 KJV)',
  '“WORDS" (romans 8:28)',
  '“ WORDS ” ( Romans 8:28 )',
  '“WORDS.” Romans 8:28',
  '“WORDS.” Rom. viii. 28. And so we wait.',
  '“WORDS” — Romans 8:28 (KJV)',
  '“WORDS” — Romans 8:28, a verse we all know.',
  '“WORDS” ~ Romans 8:28',
  '“WORDS”\n\n— Romans 8:28',
  '“WORDS (Romans 8:28).”',
  '“WORDS (Romans 8:28). I forgot to close that.',
  '“WORDS” (Genesis 50:20; Romans 8:28)',
  '“WORDS,” says Paul in Romans 8:28.',
  '“WORDS,” Paul writes (Romans 8:28).',
  '“WORDS,” as we read in Romans 8:28.',
  '“WORDS,” Romans 8:28 tells us.',
  '*“WORDS”* (**Romans 8:28**)',
  '“**WORDS**” (Romans 8:28)',
  'He said,"WORDS"(Romans 8:28).',
  'Romans 8:28: “WORDS.”',
  'Romans 8:28 (KJV) — “WORDS.”',
  'Romans 8:28 “WORDS”\nJohn 11:35 “Jesus wept”',
  '- Romans 8:28: “WORDS”\n- John 11:35',
  '- “Jesus wept” John 11:35\n- “WORDS” Romans 8:28',
  'They said, "Jesus wept." Rom. 8:28--"WORDS."',
  'Romans 8:28 reminds us that “WORDS.”',
  'Paul says (Romans 8:28), “WORDS.”',
  'In Romans 8:28, the apostle Paul plainly tells us, “WORDS.”',
  'In Romans 8:28 he says, “WORDS.”',
  'In Romans 8:28 Paul tells the church at Rome, “WORDS.”',
  'Romans 8:28 gives us this promise: “WORDS.”',
  'Turn to Romans 8:28. It says, “WORDS.”',
  'Look at Romans 8:28. Paul writes, “WORDS.”',
  'Turn to Romans chapter 8, verse 28: “WORDS.”',
  'Verse 28 of Romans 8 says, “WORDS.”',
  'We are in Romans 8. Paul is sure of it. “WORDS” (v. 28).',
  'We are in Romans 8:18-39.\n\nLook at verse 28: “WORDS.”',
  'Romans 1:16 sets the theme. Later, “WORDS.” (Chap. viii. 28.)',
  'Romans 1:16 sets the theme. Later, “WORDS” (8:28).',
  'Mother said, “Never forget, ‘WORDS’ (Romans 8:28), and eat your greens.”',
  'Mother said, "Never forget, "WORDS" (Romans 8:28), and eat your greens."',
  "'Tis the disciples' hope, isn't it? 'WORDS' (Romans 8:28).",
  'He stood 6\'2" and read, "WORDS" (Romans 8:28).',
  "'_WORDS_' (Romans 8:28).",
  '‘**WORDS**’ — Romans 8:28',
  '"WORDS." Rom., viii, 28.',
  'We are told in Romans 8:28 that “WORDS.”',
  'Romans 8:28 makes it plain that “WORDS.”',
  'I love Romans 8:28 because it says “WORDS.”',
  'What does Romans 8:28 say? “WORDS.”',
  '“WORDS.” Those words come from Romans 8:28.',
  '> “WORDS.” (Romans 8:28)',
  '> WORDS. (Romans 8:28)',
  '> *WORDS.* Romans 8:28',
  '> “WORDS” (Romans 8:28). What a promise!',
  '> Paul says, “WORDS” (Romans 8:28)',
  '> Romans 8:28 says, “WORDS.”',
  '> **Romans 8:28**\n> WORDS.',
  '> WORDS.\r\n> — Romans 8:28\r\n\r\nAmen.',
  '> WORDS.\n>\n> — Romans 8:28',
  '> WORDS.\n\n(Romans 8:28)',
  '> Jesus wept. (John 11:35)\n> WORDS. (Romans 8:28)',
  '## Romans 8:28\n\n> WORDS.',
  'Our text is Romans 8:28.\n\n> WORDS.',
  'Romans 8:28 says:\r\n\r\n> WORDS.\r\n\r\nAmen.',
  'Hear Romans 8:28, which has steadied many:\n\n“WORDS.”',
];

async function verdicts(form, words) {
  const text = form.replace('WORDS', words);
  const checks = await checkQuotations(text);
  return {
    marked: checks.filter(({ verify }) => verify).length,
    against: checks
      .filter(
        ({ quotation }) => quotation && text.slice(quotation.start, quotation.end).includes(words),
      )
      .map(({ references }) => formatReferences(references.slice(-1))),
  };
}

test.each(FORMS)('%j clears the KJV and marks anything else', async (form) => {
  const against = ['Romans 8:28'];
  expect({
    exact: await verdicts(form, 'All things work together for good to them that love God'),
    changed: await verdicts(form, 'All things work together for good to them that fear God'),
    modern: await verdicts(form, 'God causes everything to turn out well for his friends'),
    elsewhere: await verdicts(form, 'The LORD is my shepherd'),
  }).toEqual({
    exact: { marked: 0, against },
    changed: { marked: 1, against },
    modern: { marked: 1, against },
    elsewhere: { marked: 1, against },
  });
});

test.each([
  'A hymn based on Romans 8:28 begins, “WORDS.”',
  'Spurgeon, commenting on Romans 8:28, wrote, “WORDS.”',
  'Someone will object to Romans 8:28: “WORDS!”',
  '“WORDS.” That is Romans 8:28.',
  'To one who says, “WORDS,” read Romans 8:28.',
])('%j does not credit the words to the passage', async (form) => {
  expect(await verdicts(form, 'Nothing is ever wasted')).toEqual({ marked: 0, against: [] });
});
