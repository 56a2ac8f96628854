// Expo compiles this file alone. The hook lets it import another in TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import released from '../../apps/mobile/app.config';

const fromHere = (_key: string, value: unknown): unknown =>
    typeof value === 'string' ? value.replace(/^\.\//, '../../apps/mobile/') : value;
const base = JSON.parse(JSON.stringify(released), fromHere) as ExpoConfig;

/** The real app under an id of its own, so that both fit on one phone. */
const config: ExpoConfig = {
    ...base,
    name: `${base.name} Dev`,
    slug: `${base.slug}-dev`,
    scheme: `${base.scheme}-dev`,
    ios: { ...base.ios, bundleIdentifier: `${base.ios?.bundleIdentifier}.dev` },
    android: { ...base.android, package: `${base.android?.package}.dev` },
};

export default config;
