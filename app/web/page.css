@font-face {
  font-family: Sarabun-Regular;
  font-weight: 100 900;
  /* A field cuts its text at the font's own line, which is too low for Thai tone marks. */
  ascent-override: 130%;
  descent-override: 45%;
  src: url('@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf');
}

@font-face {
  font-family: Sarabun-SemiBold;
  font-weight: 100 900;
  src: url('@expo-google-fonts/sarabun/600SemiBold/Sarabun_600SemiBold.ttf');
}

@font-face {
  font-family: Sarabun-Bold;
  font-weight: 100 900;
  src: url('@expo-google-fonts/sarabun/700Bold/Sarabun_700Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}
