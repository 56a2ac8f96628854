import type { Feature } from '../../app/feature';

export const consoleFeature: Feature = {};
