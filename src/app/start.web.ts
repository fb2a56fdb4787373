import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia binds to CanvasKit when it is first imported, so the app's modules wait for it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => import('./App'))
  .then(({ App }) => registerRootComponent(App));
