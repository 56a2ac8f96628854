import '../../support/quiet';

export * as firebaseApp from 'firebase/app';
export * as firebaseAuth from 'firebase/auth';
export * as firebaseFirestore from 'firebase/firestore';
export * as firebaseFunctions from 'firebase/functions';

export const { fetch, AbortController, structuredClone } = globalThis;

/** A module of `test/support`, such as `company`. */
export const support = (name: string) => import(`../../support/${name}.ts`);

export const startTestStack = async () => (await support('stack')).startTestStack();
