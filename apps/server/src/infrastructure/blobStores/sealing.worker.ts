export { openFrames as open, sealChunk as seal } from './sealedChunk';
