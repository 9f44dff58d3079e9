// What a released app has stored. If a schema change breaks a test that reads this fixture, add a
// default or a migration and leave the fixture unchanged.
const TIME = '2027-01-03T09:00:00.000Z';

const summary = {
  id: 's',
  userId: 'user',
  title: 'Harvest',
  sourceType: 'theme',
  sourceText: 'Harvest',
  occasion: 'sunday',
  targetLengthMin: 30,
  audienceNote: null,
  passages: null,
  status: 'ready',
  orderedAt: null,
  updatedAt: TIME,
  createdAt: TIME,
  deletedAt: null,
};

const doc = {
  sermon: { ...summary, notes: null },
  sections: [
    {
      id: 'intro',
      sermonId: 's',
      kind: 'introduction',
      position: 0,
      heading: '',
      body: 'The intro.',
      wordCount: 2,
      editedByUser: false,
      writtenBy: 'assistant',
      updatedAt: TIME,
      deletedAt: null,
    },
  ],
  outline: [
    {
      id: 'intro',
      sermonId: 's',
      sectionId: 'intro',
      position: 0,
      heading: 'Sowing',
      keyPoints: ['The seed is the word'],
      speakerNotes: 'Look up.',
      editedByUser: true,
      keptNotes: '',
      base: 'a-1bsndbl',
    },
  ],
};

export const STORAGE_V1 = {
  values: {
    syncedAt: TIME,
    sentThrough: '1',
    'change:000000000002:edit': {
      type: 'section.write',
      id: 'edit',
      at: TIME,
      sermonId: 's',
      sectionId: 'intro',
      body: 'Queued before the update.',
      base: 'a-1bsndbl',
      source: 'hand',
    },
    'notice:lost': { kind: 'rejected', id: 'lost', sermonId: 's', title: 'Harvest', words: doc },
  },
  rows: { cursor: '1:1', 'summary:s': summary, 'sermon:s': doc },
};
