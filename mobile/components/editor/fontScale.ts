/** For toolbar labels and display headings, which would crowd out the text or break mid-word. */
export const MAX_FONT_SCALE = 1.4;
