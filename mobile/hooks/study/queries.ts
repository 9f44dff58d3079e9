import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { PassageRef } from '@tertius/core/schemas';
import {
  headwordOf,
  lexiconEntry,
  loadTopic,
  occurrencesOf,
  relatedTo,
  suggestPassages,
  topicsOf,
  wordsOf,
} from '@tertius/core/study';
import { BUNDLED_QUERY } from '@/hooks/scripture/bundledQuery';
import { queryKeys } from '@/lib/queryKeys';

const studyQuery = <Subject, Data>(
  name: string,
  subject: Subject,
  load: (subject: Subject) => Promise<Data>,
) => ({
  ...BUNDLED_QUERY,
  queryKey: queryKeys.feature('study', name, subject),
  queryFn: () => load(subject),
});

/** Strong's number to transliteration. */
async function transliterations(ids: readonly string[]) {
  const headwords = await Promise.all([...new Set(ids)].map(headwordOf));
  return new Map(headwords.flatMap((word) => (word ? [[word.id, word.translit]] : [])));
}

async function loadInterlinear(passage: PassageRef) {
  const verses = await wordsOf(passage);
  const ids = verses.flatMap(({ words }) => words.flatMap((word) => word.ids));
  return { verses, translits: await transliterations(ids) };
}

const STRONGS_NUMBER = /\b[GH]\d+\b/g;

async function loadWord(id: string) {
  const [entry, occurrences] = await Promise.all([lexiconEntry(id), occurrencesOf(id)]);
  if (!entry) throw new RangeError(`Strong's dictionaries have no ${id}`);
  const named = await transliterations(entry.definition.match(STRONGS_NUMBER) ?? []);
  const definition = entry.definition.replace(STRONGS_NUMBER, (other) => named.get(other) ?? other);
  return { entry: { ...entry, definition }, named: [...named], occurrences };
}

export const useInterlinear = (passage: PassageRef) =>
  useQuery(studyQuery('interlinear', passage, loadInterlinear));
export const useTaggedVerses = (passage: PassageRef) =>
  useQuery(studyQuery('words', passage, wordsOf));
export const useWord = (id: string) => useQuery(studyQuery('word', id, loadWord));
export const useRelated = (passage: PassageRef) =>
  useQuery(studyQuery('related', passage, relatedTo));
export const useTopics = (passage: PassageRef) => useQuery(studyQuery('topics', passage, topicsOf));
export const useTopic = (name: string) => useQuery(studyQuery('topic', name, loadTopic));

export const useSuggestions = (theme: string) =>
  useQuery({
    ...studyQuery('suggestions', theme, suggestPassages),
    placeholderData: keepPreviousData,
  });
