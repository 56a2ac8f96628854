import {
    loginNameId,
    siteOfAddress,
    type Company,
    type Credential,
    type Device,
    type GateRequest,
    type SecondFactor,
    type Session,
    type User,
} from '@stowgate/shared';

import { derivedId } from '../../../infrastructure/derivedId';
import { locationOf } from '../../../infrastructure/location';
import { sitesOf } from '../../../infrastructure/networkSites';
import type { Snapshot } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import { readThrottle, type Throttle } from '../../policy/application/throttle';
import { deviceLimits, strangerLimits } from '../../policy/domain/guessLimits';
import { judgePassword, type PasswordVerdict } from '../../user/application/judgePassword';
import { liveSessionsQuery } from './endSessions';

/** Who says that they are signing in, and from where. */
export interface Attempt {
    request: GateRequest;
    company: Company | undefined;
    userId: string;
    deviceId: string;
    ip: string;
    siteName: string | null;
    location: string;
    /** Remembers its verdict, so that a lost race costs no second hash. */
    judgePassword(credential: Credential | undefined): Promise<PasswordVerdict>;
}

/** What is stored about them. It is read again after a lost race. */
export interface Records {
    user: Snapshot<User>;
    device: Snapshot<Device>;
    /** Also true once the gate has put a new device in its batch. */
    isDeviceStored: boolean;
    factor: Snapshot<SecondFactor>;
    credential: Snapshot<Credential>;
    deviceSessions: Session[];
    throttle: Throttle;
}

/** An unknown company or user gets a made-up id, and so takes the same reads, hash and throttle as a real one. */
export async function openAttempt({ db, settings }: ServerParts, ip: string, request: GateRequest): Promise<Attempt> {
    const company = (await db.companies.where('code', '==', request.company).limit(1).get()).docs[0]?.data();
    const companyId = company?.id ?? derivedId('no company', request.company);
    const [name, sites, location] = await Promise.all([
        db.loginNames.doc(loginNameId(companyId, request.user)).get(),
        sitesOf(db, companyId),
        locationOf(ip, settings.locationDir),
    ]);
    const userId = name.data()?.userId ?? derivedId('no user', companyId, request.user);
    const verdicts = new Map<string | undefined, PasswordVerdict>();
    return {
        request,
        company,
        userId,
        deviceId: derivedId(userId, request.device.fingerprint),
        ip,
        siteName: siteOfAddress(sites, ip)?.name ?? null,
        location,
        async judgePassword(credential) {
            const hash = credential?.hashes[0];
            const verdict = verdicts.get(hash) ?? (await judgePassword(credential, request));
            verdicts.set(hash, verdict);
            return verdict;
        },
    };
}

export async function readRecords(parts: ServerParts, { userId, deviceId, ip }: Attempt): Promise<Records> {
    const { db } = parts;
    // The user comes first. Every reset changes it, so a commit that finds it unchanged read nothing older.
    const [user, device] = await Promise.all([db.users.doc(userId).get(), db.devices.doc(deviceId).get()]);
    const isKnownDevice = device.exists && device.data()?.state !== 'rejected';
    const [credential, factor, sessions, throttle] = await Promise.all([
        db.credentials.doc(userId).get(),
        db.secondFactors.doc(userId).get(),
        liveSessionsQuery(parts, userId).where('deviceId', '==', deviceId).get(),
        readThrottle(parts, isKnownDevice ? deviceLimits(userId, deviceId) : strangerLimits(userId, ip)),
    ]);
    const deviceSessions = sessions.docs.map((session) => session.data());
    return { user, device, isDeviceStored: device.exists, factor, credential, deviceSessions, throttle };
}
