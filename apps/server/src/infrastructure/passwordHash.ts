import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents, so the same typed password must give the same bytes.
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize('NFC'));
}

export function passwordMatches(storedHash: string, password: string): Promise<boolean> {
    return verify(storedHash, password.normalize('NFC'));
}
