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

function permissions(removed) {
    const declared = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)];
    return declared
        .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
        .map(([, name]) => name)
        .sort();
}

test('Android asks only for what the app uses, and is never backed up', () => {
    expect(permissions(false)).toEqual([
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_DATA_SYNC',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'WAKE_LOCK',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest.match(/_EXTERNAL_STORAGE" android:maxSdkVersion="32"/g)).toHaveLength(2);
    expect(permissions(true)).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']));
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:foregroundServiceType="dataSync"');
});

test("Android's app switcher gets no picture of the app", () => {
    const activity = read('android/app/src/main/java/com/stowgate/app/MainActivity.kt');
    expect(activity).toMatch(/super\.onCreate\(.*\)\n +if \(.*SDK_INT >= 33\) setRecentsScreenshotEnabled\(false\)\n/);
});

test("iOS explains each permission in Stowgate's own words", () => {
    expect(infoPlist).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>Stowgate opens your photos/);
    expect(infoPlist).toMatch(/NSFaceIDUsageDescription<\/key>\s*<string>Stowgate uses Face ID/);
    expect(infoPlist).not.toMatch(/NS(Camera|Microphone|Location\w*)UsageDescription/);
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
