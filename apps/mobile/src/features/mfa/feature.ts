import type { Feature } from '../../app/feature';

export const mfaFeature: Feature = {};
