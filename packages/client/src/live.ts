// Apart from the rest, because loading the Firestore SDK takes longer than most of the agent's commands.
export { connect, goLive } from './client';
export * from './presence';
