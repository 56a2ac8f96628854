import { connectAs } from '../../../services/connection';
import type { SavedLogin } from '../../../services/settings';
import { removeTokens } from '../../../services/tokenFile';

/** The tokens go even where the server cannot be told. */
export async function endLogin(login: SavedLogin): Promise<void> {
    const client = await connectAs(login).catch(() => null);
    await client?.signOut();
    await removeTokens(login);
}
