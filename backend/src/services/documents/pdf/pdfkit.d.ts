import type { Font } from 'fontkit';

// PDFKit takes a font that fontkit has already opened; its published types do not say so yet.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(source: Font, size?: number): this;
    }
  }
}
