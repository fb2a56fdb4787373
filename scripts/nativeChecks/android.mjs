import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** docs/phones.md says what each is for. */
const PERMISSIONS = [
  'android.permission.ACCESS_LOCAL_NETWORK',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'com.android.vending.BILLING',
];
const OPENED_TYPES = ['video/*', 'application/pdf', 'application/json', 'application/zip'];

/** Gradle merges the libraries' permissions into the app's, less those that the app removes. */
function mergedPermissions(manifests) {
  const asked = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const removed = asked.filter((permission) => permission['tools:node'] === 'remove');
  const names = (permissions) => permissions.map((permission) => permission['android:name']);
  return [...new Set(names(asked))].filter((name) => !names(removed).includes(name)).sort();
}

function checkActivity({ $: activity, 'intent-filter': filters }) {
  assert.equal(activity['android:screenOrientation'], 'unspecified');
  assert.notEqual(activity['android:resizeableActivity'], 'false');
  // An opened file must reach the running app, not a second one.
  assert.equal(activity['android:launchMode'], 'singleTask');
  const handled = activity['android:configChanges'].split('|');
  for (const change of ['orientation', 'screenSize', 'smallestScreenSize', 'screenLayout', 'keyboard', 'navigation'])
    assert.ok(handled.includes(change), `A change of ${change} would restart the screen.`);

  const opening = filters.find(({ action }) => action[0].$['android:name'] === 'android.intent.action.VIEW');
  assert.equal(opening.category[0].$['android:name'], 'android.intent.category.DEFAULT');
  const types = opening.data.filter(({ $ }) => $['android:scheme'] === 'content').map(({ $ }) => $['android:mimeType']);
  for (const type of OPENED_TYPES) assert.ok(types.includes(type), `"Open with" lacks ${type}.`);
}

/**
 * @param {string} project
 * @param {Map<string, string>} linked
 */
export async function checkAndroidProject(project, linked) {
  const { XML } = (await import('expo/config-plugins')).default;
  const text = (path) => readFileSync(join(project, path), 'utf8');
  const libraries = [...linked.values()].map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'));
  const paths = [join(project, 'app/src/main/AndroidManifest.xml'), ...libraries.filter((path) => existsSync(path))];
  const manifests = await Promise.all(paths.map((path) => XML.readXMLAsync({ path })));
  assert.deepEqual(mergedPermissions(manifests), PERMISSIONS);

  const services = manifests.flatMap(({ manifest }) => manifest.application?.[0].service ?? []);
  assert.deepEqual(services, [], 'Nothing may run in the background.');
  const [application] = manifests[0].manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false');
  checkActivity(application.activity[0]);

  // The C++ of whisper.rn and of Skia finds its Java by name, and neither brings rules of its own.
  assert.match(text('app/proguard-rules.pro'), /^-keep class com\.reactnative\.skia\.\*\* \{ \*; \}$/m);
  assert.match(text('app/proguard-rules.pro'), /^-keep class com\.rnwhisper\.\*\* \{ \*; \}$/m);
  assert.match(text('app/proguard-rules.pro'), /^-dontwarn javax\.naming\.\*\*$/m);
  assert.match(text('app/src/main/res/values/styles.xml'), /defaultFocusHighlightEnabled"[^>]*>false</);

  const resources = readdirSync(join(project, 'app/src/main/res'), { recursive: true }).join().replaceAll('\\', '/');
  for (const image of ['anydpi-v26/ic_launcher.xml', 'xxxhdpi/ic_launcher_foreground', 'xxxhdpi/splashscreen_logo'])
    assert.ok(resources.includes(image), `${image} is missing.`);
}
