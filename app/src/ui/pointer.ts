import { inBrowser } from './access';
import { sizes } from './theme';

/** Whether the primary pointer is a finger, as opposed to a mouse or trackpad. */
export const isTouchDevice = !inBrowser || matchMedia('(pointer: coarse)').matches;

/** The least height of a target in a dense menu or grid. WCAG 2.2 AA requires 24. */
export const denseTargetHeight = isTouchDevice ? sizes.target : 26;
