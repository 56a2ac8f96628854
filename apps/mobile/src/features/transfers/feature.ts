import type { Feature } from '../../app/feature';

export const transfersFeature: Feature = {};
