import type * as native from './SplitModeControl';
import { SplitModeSegments } from './SplitModeSegments';

/** In a browser, the library's segments do not expose their selection to screen readers. */
export const SplitModeControl: typeof native.SplitModeControl = SplitModeSegments;
