import type { ReactNode, Ref } from 'react';
import type { ZoomLayout } from './zoomTransform';

export interface ZoomViewportRef {
  multiplyScale: (factor: number) => void;
}

export interface ZoomViewportProps {
  ref: Ref<ZoomViewportRef>;
  layout: ZoomLayout;
  children: ReactNode;
}
