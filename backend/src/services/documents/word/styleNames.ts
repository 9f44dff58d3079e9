/** Word's own names where it has one, so that its navigation pane and themes work. */
export const STYLE_NAMES = {
  title: 'Title',
  passage: 'Subtitle',
  details: 'Sermon Details',
  heading: 'Heading 1',
  subheading: 'Heading 2',
  body: 'Normal',
  quote: 'Quote',
  citation: 'Quote Source',
  listItem: 'List Bullet',
  numberedItem: 'List Number',
  outlineTitle: 'Outline Title',
  outlineHeading: 'Heading 1',
  keyPoint: 'Key Point',
  note: 'Speaker Note',
  legend: 'Marker Legend',
  footer: 'Footer',
} as const;

export const RUN_STYLE_NAMES = { prompt: 'To Fill In', verify: 'Verify Marker' } as const;
