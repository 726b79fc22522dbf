import {Asset} from 'expo-asset';

const FONT_MODULES = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
  antoutline: require('@ant-design/icons-react-native/fonts/antoutline.ttf'),
  antfill: require('@ant-design/icons-react-native/fonts/antfill.ttf'),
};

/** Loads the fonts that the native projects link. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_MODULES).map(async ([family, fontModule]) => {
      const source = `url("${Asset.fromModule(fontModule).uri}")`;
      document.fonts.add(await new FontFace(family, source).load());
    }),
  );
}
