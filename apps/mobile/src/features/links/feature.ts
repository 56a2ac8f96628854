import type { Feature } from '../../app/feature';

export const linksFeature: Feature = {};
