// Brings hermes-engine-cli up to what the app's code finds on a phone, and no further. Whatever is not known to be
// there stays missing (toSorted, Object.groupBy, Set's algebra, iterator helpers, Intl, crypto, WebAssembly), so that
// using it fails the suite.
import './newerHermes';
import './text';
import './host';
import './startUp';
