import { createBrowserSave } from './browserSave';
import type { FileParts } from './localFileTypes';

export async function saveGeneratedFile(name: string, mime: string, parts: FileParts): Promise<void> {
    const save = createBrowserSave({ name, mime });
    try {
        for await (const part of parts) await save.write(part);
        await save.close();
    } catch (error) {
        save.abort();
        throw error;
    }
}
