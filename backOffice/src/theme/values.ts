export {
  colors,
  gradients,
  monogramColors,
  radii,
  shadows,
  sizes,
  type Tone,
  tones,
} from '../../../src/utils/theme';
