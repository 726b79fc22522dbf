import {Asset} from 'expo-asset';

const FONT_MODULES = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
  antoutline: require('@ant-design/icons-react-native/fonts/antoutline.ttf'),
};

/** Loads the fonts that the native projects link. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_MODULES).map(async ([family, fontModule]) => {
      const source = `url("${Asset.fromModule(fontModule).uri}")`;
      // A face that covers every weight is never emboldened by the browser.
      const face = new FontFace(family, source, {weight: '100 900'});
      document.fonts.add(await face.load());
    }),
  );
}
