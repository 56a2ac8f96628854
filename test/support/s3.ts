function askFor(setting: string): never {
    throw Object.assign(new Error(`Set ${setting}`), { stack: '' });
}

export const S3_SETTINGS = {
    endpoint: process.env.STOWGATE_S3_ENDPOINT || askFor('STOWGATE_S3_ENDPOINT to the address of an S3-protocol store'),
    accessKeyId: process.env.STOWGATE_S3_ACCESS_KEY_ID || askFor('STOWGATE_S3_ACCESS_KEY_ID'),
    secretAccessKey: process.env.STOWGATE_S3_SECRET_ACCESS_KEY || askFor('STOWGATE_S3_SECRET_ACCESS_KEY'),
    bucket: process.env.STOWGATE_S3_BUCKET ?? 'stowgate-test',
    region: process.env.STOWGATE_S3_REGION ?? 'us-east-1',
};
