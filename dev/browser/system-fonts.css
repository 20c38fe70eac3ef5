/*
 * Stand-ins for a phone's own fonts, which the app uses for these scripts.
 * react-native-web's default font list has Roboto.
 */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf');
  unicode-range: U+0980-09FF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-gurmukhi/400Regular/NotoSansGurmukhi_400Regular.ttf');
  unicode-range: U+0A00-0A7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf');
  unicode-range: U+0A80-0AFF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-oriya/400Regular/NotoSansOriya_400Regular.ttf');
  unicode-range: U+0B00-0B7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf');
  unicode-range: U+0B80-0BFF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf');
  unicode-range: U+0C00-0C7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf');
  unicode-range: U+0C80-0CFF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-malayalam/400Regular/NotoSansMalayalam_400Regular.ttf');
  unicode-range: U+0D00-0D7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-bengali/600SemiBold/NotoSansBengali_600SemiBold.ttf');
  unicode-range: U+0980-09FF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-gurmukhi/600SemiBold/NotoSansGurmukhi_600SemiBold.ttf');
  unicode-range: U+0A00-0A7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-gujarati/600SemiBold/NotoSansGujarati_600SemiBold.ttf');
  unicode-range: U+0A80-0AFF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-oriya/600SemiBold/NotoSansOriya_600SemiBold.ttf');
  unicode-range: U+0B00-0B7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-tamil/600SemiBold/NotoSansTamil_600SemiBold.ttf');
  unicode-range: U+0B80-0BFF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-telugu/600SemiBold/NotoSansTelugu_600SemiBold.ttf');
  unicode-range: U+0C00-0C7F, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-kannada/600SemiBold/NotoSansKannada_600SemiBold.ttf');
  unicode-range: U+0C80-0CFF, U+0964, U+200C-200D;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: url('@expo-google-fonts/noto-sans-malayalam/600SemiBold/NotoSansMalayalam_600SemiBold.ttf');
  unicode-range: U+0D00-0D7F, U+0964, U+200C-200D;
}
