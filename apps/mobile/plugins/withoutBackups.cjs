const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod, XML } = require('expo/config-plugins');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const LAUNCHED = /^( *)return super\.application\(application, didFinishLaunchingWithOptions:/m;
const DOCUMENTS = 'FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]';
const STATEMENT = `try? (${DOCUMENTS} as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)`;

/** From Android 12, `allowBackup: false` no longer stops the copy to a new phone, which would arrive approved. */
function withoutDeviceTransfer(config) {
    const named = withAndroidManifest(config, (modified) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modified.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
        return modified;
    });
    async function writeRules(modified) {
        const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
        await XML.writeXMLAsync({
            path: path.join(modified.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
            xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
        });
        return modified;
    }
    return withDangerousMod(named, ['android', writeRules]);
}

/** Cached lists and waiting uploads are in Documents, which would go to the employee's own iCloud. */
function withoutDocumentsBackup(config) {
    return withAppDelegate(config, (modified) => {
        const { contents } = modified.modResults;
        if (!LAUNCHED.test(contents)) throw new Error('withoutBackups: AppDelegate does not finish launching');
        if (!contents.includes(STATEMENT))
            modified.modResults.contents = contents.replace(LAUNCHED, `$1${STATEMENT}\n$&`);
        return modified;
    });
}

module.exports = (config) => withoutDocumentsBackup(withoutDeviceTransfer(config));
