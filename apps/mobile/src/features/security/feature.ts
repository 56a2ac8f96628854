import type { Feature } from '../../app/feature';
import { forgetLastActive } from './services/lastActive';
import { SecurityProvider } from './state/SecurityProvider';

export const securityFeature: Feature = { Provider: SecurityProvider, wipe: forgetLastActive };
