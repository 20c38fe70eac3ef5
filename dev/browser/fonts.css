@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'NotoSansDevanagari-Regular';
  src: url('../../assets/fonts/NotoSansDevanagari-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'NotoSansDevanagari-SemiBold';
  src: url('../../assets/fonts/NotoSansDevanagari-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'NotoSansDevanagari-Bold';
  src: url('../../assets/fonts/NotoSansDevanagari-Bold.ttf');
}

/* Typed Devanagari: a phone falls back to its system font, which a desktop may lack. */
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/NotoSansDevanagari-Regular.ttf');
  unicode-range: U+0900-097F, U+200C-200D;
}
