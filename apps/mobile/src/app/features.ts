import { auditFeature } from '../features/audit/feature';
import { authFeature } from '../features/auth/feature';
import { consoleFeature } from '../features/console/feature';
import { filesFeature } from '../features/files/feature';
import { linksFeature } from '../features/links/feature';
import { mfaFeature } from '../features/mfa/feature';
import { pcsFeature } from '../features/pcs/feature';
import { securityFeature } from '../features/security/feature';
import { settingsFeature } from '../features/settings/feature';
import { transfersFeature } from '../features/transfers/feature';
import { userImportFeature } from '../features/userImport/feature';
import type { Feature } from './feature';

/** In the order of their tabs and Console entries. Earlier providers wrap later ones. */
export const FEATURES: Feature[] = [
    authFeature,
    mfaFeature,
    securityFeature,
    transfersFeature,
    filesFeature,
    linksFeature,
    pcsFeature,
    settingsFeature,
    auditFeature,
    consoleFeature,
    userImportFeature,
];
