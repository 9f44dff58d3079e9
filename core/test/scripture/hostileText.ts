const SHAPES = {
  'straight quotes': '"',
  'opening quotes': '“a ',
  'closing quotes': 'a” ',
  'single quotes': " 's' ",
  digits: '1',
  'numbers in a list': '1,',
  colons: '1:',
  letters: 'a',
  numerals: 'i ',
  spaces: ' ',
  'line ends': '\n',
  'quote lines': '> \n',
  'quote marks': '>',
  dots: '. ',
  dashes: '-',
  brackets: '(',
  asterisks: ' *a',
  'short quotations': '“a” and ',
  references: 'Ps 1:1; ',
  'bare verses': '“a” v. 1 ',
  misquotations: '“x y” (Ps 119) ',
  'one long block quote': '“a” (Jn 1:1) b ',
  'whole books': '“a” (Ps 1-150) ',
};

/** Texts of about `size` characters that would be slow to check if any step were not linear. */
export const hostileTexts = (size: number): [name: string, text: string][] =>
  Object.entries(SHAPES).map(([name, unit]) => {
    const run = unit.repeat(size / 2 / unit.length);
    return [name, `> “So” John 3${run} “${run}” (John 3:16)`];
  });
