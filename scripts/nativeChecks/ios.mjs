import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PURPOSES = ['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'];
const OPENED_TYPES = ['public.movie', 'com.adobe.pdf', 'public.json', 'public.zip-archive'];
const REASONED_APIS = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

function checkInfo(info) {
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    PURPOSES,
  );
  for (const key of PURPOSES) assert.match(info[key], /^Frame Review \w.*\.$/, `${key} needs a text of our own.`);
  assert.deepEqual(info.UIBackgroundModes ?? [], []);
  // The library lies in Documents, which Files must not show.
  assert.ok(!info.UIFileSharingEnabled);

  // Split View takes all four orientations.
  assert.equal(info.UIRequiresFullScreen, false);
  for (const device of ['', '~ipad']) assert.equal(info[`UISupportedInterfaceOrientations${device}`].length, 4);

  assert.deepEqual(
    info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
    OPENED_TYPES,
  );
  // The app moves what it is handed, so that must be a copy.
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
}

function checkPrivacy(privacy) {
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  const reasoned = privacy.NSPrivacyAccessedAPITypes.filter((api) => api.NSPrivacyAccessedAPITypeReasons.length > 0);
  assert.deepEqual(
    reasoned.map((api) => api.NSPrivacyAccessedAPIType).sort(),
    REASONED_APIS.map((name) => `NSPrivacyAccessedAPICategory${name}`),
  );
}

/** @param {string} project */
export async function checkIosProject(project) {
  const { parse } = (await import('@expo/plist')).default.default;
  const inApp = (path) => join(project, 'FrameReview', path);
  // Through JSON, for plain objects.
  const plist = (name) => JSON.parse(JSON.stringify(parse(readFileSync(inApp(name), 'utf8'))));
  checkInfo(plist('Info.plist'));
  checkPrivacy(plist('PrivacyInfo.xcprivacy'));
  assert.deepEqual(plist('FrameReview.entitlements'), {}, 'The app needs no iCloud, and no other entitlement.');

  const xcode = readFileSync(join(project, 'FrameReview.xcodeproj/project.pbxproj'), 'utf8');
  assert.match(xcode, /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.match(xcode, /PrivacyInfo\.xcprivacy in Resources/);

  const icon = readFileSync(inApp('Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'));
  // A PNG's width, height and colour type. The App Store refuses an icon with an alpha channel.
  assert.deepEqual([icon.readUInt32BE(16), icon.readUInt32BE(20), icon[25] & 4], [1024, 1024, 0]);
  assert.match(readFileSync(inApp('SplashScreen.storyboard'), 'utf8'), /image="SplashScreenLogo"/);
  assert.ok(existsSync(inApp('Images.xcassets/SplashScreenLogo.imageset/image@3x.png')));
}
