export interface Verse {
  reference: string;
  text: string;
}

export interface DraftEntry {
  key: string;
  kind: string;
  point: number;
  fixed: boolean;
  heading: string;
}

export type Reading = ReturnType<typeof readPrompt>;

/** Finds in a prompt what a real model would: the task, the material and the numbers asked for. */
export function readPrompt(prompt: string) {
  const tag = (name: string) =>
    new RegExp(`^<${name}(?: [^>]*)?>\\n([^]*?)\\n</${name}>`, 'm').exec(prompt)?.[1] ?? '';

  return {
    tag,
    task: /^<task name="(\w+)">/m.exec(prompt)?.[1] ?? '',
    occasion: /^<brief occasion="(\w+)">/m.exec(prompt)?.[1] ?? '',

    /** The first group of a pattern in the task's instructions. */
    asked: (pattern: RegExp) => pattern.exec(tag('task'))?.[1] ?? '',

    field: (name: string, label: string) =>
      new RegExp(`^${label}: (.*)`, 'm').exec(tag(name))?.[1] ?? '',

    /** The verses in the first of these tags that has any. */
    verses(...names: string[]): Verse[] {
      const lines = names.map(tag).find(Boolean) ?? '';
      return [...lines.matchAll(/^"(.+?)": (.+)(?<!\])$/gm)].map(
        ([, reference = '', text = '']) => ({ reference, text }),
      );
    },

    draft(): DraftEntry[] {
      return [...tag('draft').matchAll(/^<section ([^>]*)>\n(?:Heading: (.*))?/gm)].map(
        ([, attributes = '', heading = '']) => {
          const value = (name: string) =>
            new RegExp(`${name}="(\\w+)"`).exec(attributes)?.[1] ?? '';
          return {
            key: value('key'),
            kind: value('kind'),
            point: Number(value('point')),
            fixed: value('fixed') === 'yes',
            heading,
          };
        },
      );
    },
  };
}
