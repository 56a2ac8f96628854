import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Stowgate',
    slug: 'stowgate',
    scheme: 'stowgate',
    version: '1.0.0',
    userInterfaceStyle: 'dark',
    backgroundColor: '#080D14',
    web: { bundler: 'metro', output: 'single' },
};

export default config;
