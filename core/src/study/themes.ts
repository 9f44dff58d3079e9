import { passagesOf } from '../scripture';
import { stem, wordsIn } from './keywords';
import { spanOf, type Span } from './spans';

/** A subject that preachers often take up, with its usual texts. */
interface Theme {
  name: string;
  spans: Span[];
}

/** "forgiving" is a form of "forgive", but "gives" does not mean "giving", nor "car" "care". */
const isFormOf = (listed: string, typed = '') =>
  typed.startsWith(listed.slice(0, 2)) &&
  typed.length >= listed.length &&
  stem(typed) === stem(listed);

export const loadThemes = async () => (await import('../../data/study/themes.json')).default;

export const spansOfTheme = ({ texts }: { texts: string }) => passagesOf(texts).map(spanOf);

/** The themes that a text names, in the KJV's words or today's. */
export async function themesIn(text: string): Promise<Theme[]> {
  const phrases = (await loadThemes())
    .flatMap((theme) =>
      [theme.name, ...theme.words.split(', ')].map((phrase) => ({ theme, words: wordsIn(phrase) })),
    )
    .sort((a, b) => b.words.length - a.words.length);

  const typed = wordsIn(text);
  const themes: Theme[] = [];
  for (const { theme, words } of phrases) {
    const at = typed.findIndex((_, start) =>
      words.every((word, i) => isFormOf(word, typed[start + i])),
    );
    if (at < 0) continue;
    // Longer phrases go first and use up their words, so "fear of God" is not also "fear".
    typed.fill('', at, at + words.length);
    themes.push({ name: theme.name, spans: spansOfTheme(theme) });
  }
  return themes;
}
