export { Artwork, pickGradient } from './Artwork';
export { CopticCross } from './CopticCross';
export { PatternedGradient } from './PatternedGradient';
