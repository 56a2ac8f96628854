import type { Feature } from '../../app/feature';

export const userImportFeature: Feature = {};
