import { readSettings, saveSettings } from '../../../services/settings';
import { printResult } from '../../../terminal/output';
import { endLogin } from '../services/endLogin';

export async function logout(): Promise<void> {
    const settings = await readSettings();
    if (!settings?.login) return printResult('You were not signed in');
    await endLogin(settings.login);
    await saveSettings({ ...settings, login: null });
    printResult('Signed out');
}
