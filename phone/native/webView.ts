// react-native-webview's view is a page in Chromium.
import { device, later } from './device';

/** Workers are made from blobs, and an init script does not reach them. */
const WITHOUT_CODECS = `{
  const Original = Blob;
  const refusal = 'VideoDecoder.isConfigSupported = async () => ({ supported: false });';
  Blob = function (parts, options) { return new Original([refusal, ...parts], options); };
}`;

/** `lacksCodecs` holds for the pages that start afterwards. */
export const browser = { lacksCodecs: false };

export function webView(React) {
  return function WebView({ ref, ...given }) {
    const props = React.useRef(given);
    props.current = given;
    const [opening] = React.useState(() => later(async () => (await machine.browser()).newPage()));
    // A script sent to a page that has ended goes nowhere.
    const whileOpen = (use) =>
      void opening.then((page) => use(page).catch((error) => page.ended || Promise.reject(error)));
    React.useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => whileOpen((page) => page.evaluate(script)),
    }));
    React.useEffect(() => {
      whileOpen(async (page) => {
        await page.exposeFunction('toApp', (data) =>
          later(() => page.ended || props.current.onMessage({ nativeEvent: { data } })),
        );
        await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void toApp(text) }');
        if (browser.lacksCodecs) await page.addInitScript(WITHOUT_CODECS);
        await page.goto(props.current.source.uri);
        if (!page.ended) props.current.onLoad?.({ nativeEvent: {} });
      });
      const end = () => whileOpen((page) => Object.assign(page, { ended: true }).close());
      device.atExit.push(end);
      return end;
    }, []);
    return null;
  };
}
