export { headwordOf, lexiconEntry } from './lexicon';
export { studyNotes } from './notes';
export { relatedTo } from './related';
export { suggestPassages } from './suggest';
export { loadTopic, topicsOf, type Topic } from './topics';
export { occurrencesOf, wordsOf, type TaggedVerse } from './words';
