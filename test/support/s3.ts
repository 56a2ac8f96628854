import { s3SettingsFromEnvironment } from '@stowgate/dev/server/s3Settings';

export const S3_SETTINGS = s3SettingsFromEnvironment();
