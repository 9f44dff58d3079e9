/** Display headings are large already, and at a higher scale they break mid-word on a phone. */
export const MAX_HEADING_FONT_SCALE = 1.4;
