const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^( *)super\.onCreate\(.*\)$/m;
const STATEMENT = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** Keeps the app's content out of Android's app switcher without blocking screenshots, which no Expo module offers. */
module.exports = function withPrivateRecents(config) {
    return withMainActivity(config, (modified) => {
        const { contents } = modified.modResults;
        if (!ON_CREATE.test(contents)) throw new Error('withPrivateRecents: MainActivity has no onCreate');
        if (!contents.includes(STATEMENT))
            modified.modResults.contents = contents.replace(ON_CREATE, `$&\n$1${STATEMENT}`);
        return modified;
    });
};
