export const FONT_SOURCES = {
  'Sora-Light': require('@expo-google-fonts/sora/300Light/Sora_300Light.ttf'),
  'Sora-SemiBold': require('@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf'),
  'Plex-Regular': require('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  'Plex-SemiBold': require('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
  'Naskh-Regular': require('@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf'),
  'Coptic-Regular': require('@expo-google-fonts/noto-sans-coptic/NotoSansCoptic_400Regular.ttf'),
};
