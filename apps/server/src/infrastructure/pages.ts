import type { Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** All that a query finds, a page at a time, so that no read is held open and memory stays flat. */
export async function* pagesOf<Stored extends object>(
    query: Query<Stored, Stored>,
    transaction?: Transaction,
): AsyncIterable<QuerySnapshot<Stored, Stored>> {
    let rest = query.limit(PAGE_SIZE);
    for (;;) {
        const page = await (transaction ? transaction.get(rest) : rest.get());
        yield page;
        if (page.size < PAGE_SIZE) return;
        rest = rest.startAfter(page.docs.at(-1));
    }
}

export async function* documentsOf<Stored extends object>(
    query: Query<Stored, Stored>,
    transaction?: Transaction,
): AsyncIterable<Stored> {
    for await (const { docs } of pagesOf(query, transaction)) yield* docs.map((document) => document.data());
}

/** Billed as one read for each thousand. */
export async function countMatches<Stored extends object>(query: Query<Stored, Stored>): Promise<number> {
    return (await query.count().get()).data().count;
}
