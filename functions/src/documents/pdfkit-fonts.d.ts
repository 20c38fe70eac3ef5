declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** pdfkit also accepts an opened font, which its published types omit. */
    font(source: {layout(text: string): unknown}, size?: number): this;
  }
}
