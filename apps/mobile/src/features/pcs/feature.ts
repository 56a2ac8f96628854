import type { Feature } from '../../app/feature';

export const pcsFeature: Feature = {};
