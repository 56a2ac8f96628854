import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof diceFor>;

/** Each party has dice of its own, so that its choices do not depend on how fast the others are. */
export function diceFor(seed: number, party: string) {
    let throws = 0;
    const below = (limit: number) =>
        createHash('sha256')
            .update(`${seed}/${party}/${(throws += 1)}`)
            .digest()
            .readUInt32BE() % limit;
    return {
        below,
        pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
        bytes: (outputLength: number) =>
            createHash('shake256', { outputLength })
                .update(`${below(2 ** 32)}`)
                .digest(),
        /** Deals every card before any comes again, so that even a short run meets them all. */
        deck<Card>(cards: readonly Card[]) {
            let left: Card[] = [];
            return () => {
                if (left.length === 0) left = [...cards];
                return left.splice(below(left.length), 1)[0];
            };
        },
    };
}
