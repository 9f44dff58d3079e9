import { verseCount } from '@tertius/core/scripture';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { READING_THEMES } from '@/constants/theme';
import { preferenceStorage } from '@/lib/preferences';

export const READER_FONT_SIZE = { min: 14, max: 30, step: 2 };

const theme = z.enum(READING_THEMES);

/** A value that is missing or unreadable takes its default. */
const readerSchema = z.object({
  place: z
    .object({ book: z.string(), chapter: z.int(), verse: z.int().positive() })
    .refine(({ book, chapter, verse }) => verse <= verseCount(book, chapter))
    .catch({ book: 'John', chapter: 1, verse: 1 }),
  fontSize: z.number().min(READER_FONT_SIZE.min).max(READER_FONT_SIZE.max).catch(18),
  /** One for each appearance, so that sepia by day does not glare at night. */
  themes: z.object({ light: theme, dark: theme }).catch({ light: 'white', dark: 'charcoal' }),
  redLetters: z.boolean().catch(false),
});

export const useReader = create<z.infer<typeof readerSchema>>()(
  persist(() => readerSchema.parse({}), {
    name: 'reader',
    storage: preferenceStorage(),
    merge: (stored, defaults) => readerSchema.catch(defaults).parse(stored),
  }),
);
