import type { Feature } from '../../app/feature';

export const securityFeature: Feature = {};
