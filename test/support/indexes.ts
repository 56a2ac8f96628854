export async function requireDeclaredIndexes({ firestoreUrl, projectId }) {
    const database = `projects/${projectId}/databases/(default)`;
    await fetch(`${firestoreUrl}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`);
}
