// The native views whose behaviour the app leans on. Nothing is laid out: a view that asks is told a plausible size.
import { device, later } from './device';
import { dismiss, forgetPresented, present } from './presenter';
import { safeArea } from './system';
import { webView } from './webView';

export const STAGE = { width: 640, height: 400 };
export const focus = { field: null as string | null };

function sizeOf({ testID, style }) {
  const { position, width, height } = require('react-native').StyleSheet.flatten(style) ?? {};
  const number = (value, otherwise) => (typeof value === 'number' ? value : otherwise);
  if (testID === 'stage') return STAGE;
  return { width: number(width, device.screen.width), height: number(height, position === 'absolute' ? 60 : 600) };
}

/** Adds what happens on mounting to one of the preset's inert views. */
function onMount(View, mounted) {
  View.prototype.componentDidMount = function () {
    mounted(this);
  };
  View.prototype.componentWillUnmount = function () {
    this.gone = true;
  };
}

const soon = (view, send) => void later(() => view.gone || send());

function modalHost(React) {
  const Holder = React.createContext(undefined);
  return function ModalHost({ children, ...props }) {
    const holder = React.use(Holder);
    const [modal] = React.useState({});
    const [presented, setPresented] = React.useState(false);
    React.useLayoutEffect(() => {
      if (present(modal, holder)) {
        setPresented(true);
        soon(modal, () => props.onShow?.());
      }
      return () => dismiss(Object.assign(modal, { gone: true }));
    }, []);
    const host = { ...props, presented, 'aria-hidden': !presented };
    return React.createElement('ModalHost', host, React.createElement(Holder, { value: modal }, children));
  };
}

export function installViews() {
  forgetPresented();
  const React = require('react');
  const asModule = (value) => ({ __esModule: true, default: value });
  jest.dontMock('react-native/Libraries/Modal/Modal');
  jest.doMock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () => asModule(modalHost(React)));
  jest.doMock('react-native-webview', () => ({ WebView: webView(React) }));
  jest.doMock('react-native-safe-area-context/src/specs/NativeSafeAreaProvider', () =>
    asModule(function SafeArea({ onInsetsChange, children }) {
      React.useEffect(() => onInsetsChange({ nativeEvent: safeArea() }), []);
      return children;
    }),
  );
  // There is no second thread: worklets run in place.
  jest.doMock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

  const { Image, ScrollView, TextInput, View } = require('react-native');
  Image.resolveAssetSource = require('react-native/Libraries/Image/resolveAssetSource').default;
  for (const Laid of [View, ScrollView])
    onMount(Laid, (view) => {
      const layout = () => ({ x: 0, y: 0, ...sizeOf(view.props) });
      if (view.props.onLayout)
        soon(view, () => view.props.onLayout?.({ nativeEvent: { layout: layout() }, persist() {} }));
    });
  TextInput.prototype.focus = function () {
    focus.field = this.props['aria-label'];
    soon(this, () => this.props.onFocus?.({ nativeEvent: {} }));
  };
  TextInput.prototype.blur = function () {
    focus.field = null;
    soon(this, () => this.props.onBlur?.({ nativeEvent: {} }));
  };
  onMount(TextInput, (field) => field.props.autoFocus && field.focus());
}
