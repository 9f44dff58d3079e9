/** Sizes are in characters unless the name says otherwise. */
export const LIMITS = {
  title: 120,
  heading: 200,
  sourceText: 300,
  audienceNote: 200,
  notes: 10_000,
  passages: 1_000,
  body: 100_000,
  sections: 40,
  keyPoints: 4,
  speakerNotes: 20_000,
  message: 2_000,
  preachingNote: 2_000,
  sampleSermons: 3,
  minMinutes: 15,
  maxMinutes: 60,
  stepMinutes: 5,
  defaultMinutes: 30,
  dailyRequests: 20,
  deletedDays: 30,
  changesPerSync: 200,
} as const;

/** Wording that the server and the app must share. */
export const MESSAGES = {
  signInFailed: 'Sign-in failed: check your details.',
  dailyLimit: 'Daily AI limit reached; resets at midnight.',
  draftFailed: "Couldn't build the draft — try again.",
  nothingToExport: 'Nothing to export yet.',
} as const;
