@font-face {
  font-family: 'Noto Sans Thai';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf');
}

@font-face {
  font-family: 'Noto Sans Thai';
  font-weight: 500 700;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf');
}

/* Keeps a focused field clear of the top bar and the save bar. */
html {
  scroll-padding-block: 72px 96px;
}
