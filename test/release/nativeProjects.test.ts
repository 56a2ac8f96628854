import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIR, packageBin, ROOT_DIR } from '@stowgate/dev/stack/paths';
import { afterAll, expect, test } from 'vitest';

// On a copy, because prebuild also edits package.json.
mkdirSync(CACHE_DIR, { recursive: true });
const project = mkdtempSync(path.join(CACHE_DIR, 'prebuild-'));
afterAll(() => rmSync(project, { recursive: true }));
for (const entry of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(ROOT_DIR, 'apps/mobile', entry), path.join(project, entry), { recursive: true });
}
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
execFileSync(packageBin('expo'), ['prebuild', '--no-install'], { cwd: project, env });

const read = (file) => readFileSync(path.join(project, file), 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/Stowgate/Info.plist');

/** Gradle merges each library's manifest into the app's, so theirs count too. */
function permissions() {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
        .map((name) => path.join(ROOT_DIR, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
        .flatMap((file) => (existsSync(file) ? readFileSync(file, 'utf8') : []));
    const tags = [manifest, ...libraries].join().match(/<uses-permission[^>]*>/g);
    const nameIn = (tag) => /permission\.(\w+)"/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
    return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

test('Android asks only for what the app uses', () => {
    expect(permissions()).toEqual([
        'ACCESS_NETWORK_STATE',
        'DETECT_SCREEN_CAPTURE',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_DATA_SYNC',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'READ_EXTERNAL_STORAGE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'WAKE_LOCK',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest.match(/_EXTERNAL_STORAGE" android:maxSdkVersion="32"/g)).toHaveLength(2);
    expect(manifest).toContain('android:foregroundServiceType="dataSync"');
});

test('no backup, and no copy to a new phone, takes what the app keeps', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const [, transfer] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split('<device-transfer>');
    for (const domain of ['root', 'file', 'database', 'sharedpref'])
        expect(transfer).toContain(`<exclude domain="${domain}"`);
    expect(read('ios/Stowgate/AppDelegate.swift')).toMatch(
        /documentDirectory.*isExcludedFromBackupKey\)\n +return super/,
    );
});

test("Android's app switcher gets no picture of the app", () => {
    const activity = read('android/app/src/main/java/com/stowgate/app/MainActivity.kt');
    expect(activity).toMatch(/super\.onCreate\(.*\)\n +if \(.*SDK_INT >= 33\) setRecentsScreenshotEnabled\(false\)\n/);
});

test("iOS explains each permission in Stowgate's own words", () => {
    expect(infoPlist).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>Stowgate opens your photos/);
    expect(infoPlist).toMatch(/NSFaceIDUsageDescription<\/key>\s*<string>Stowgate uses Face ID/);
    expect(infoPlist).not.toMatch(/NS(Camera|Microphone|Location\w*)UsageDescription/);
    expect(read('ios/Stowgate/Stowgate.entitlements')).not.toContain('aps-environment');
});

test("both projects carry Stowgate's id, icons and splash", () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'com.stowgate.app'");
    expect(read('ios/Stowgate.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.stowgate\.app/);
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    const pictures = [
        'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
        'android/app/src/main/res/drawable-xxhdpi/notification_icon.png',
        'ios/Stowgate/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
        'ios/Stowgate/Images.xcassets/SplashScreenLogo.imageset/image.png',
    ];
    expect(pictures.filter((file) => !existsSync(path.join(project, file)))).toEqual([]);
});
