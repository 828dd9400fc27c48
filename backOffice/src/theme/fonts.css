@font-face {
  font-family: 'Geist';
  font-weight: 400;
  src: url('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf');
}

@font-face {
  font-family: 'Geist';
  font-weight: 400;
  font-style: italic;
  src: url('@expo-google-fonts/geist/400Regular_Italic/Geist_400Regular_Italic.ttf');
}

@font-face {
  font-family: 'Geist';
  font-weight: 500 700;
  src: url('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  src: url('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
