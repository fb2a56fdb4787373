import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { fontFiles } from '@/ui/fontFiles';
import { fonts } from '@/ui/theme';

let loaded: SkTypeface | null = null;

/** The face of pin numbers, on the stage and in exports. It is kept for as long as the app runs. */
export async function pinTypeface(): Promise<SkTypeface> {
  loaded ??= await loadData(fontFiles[fonts.bold], (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!loaded) throw new Error('The font for pin numbers could not be loaded. Restart the app.');
  return loaded;
}
