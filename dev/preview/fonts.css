/* The app's two family names, then the family that the map labels and the controls use. */
@font-face {
  font-family: NotoSans-Regular;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}

@font-face {
  font-family: NotoSans-SemiBold;
  src: url('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 600;
  src: url('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf');
}
