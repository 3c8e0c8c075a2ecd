/** A looping video without controls, stretched to fill its parent. */
export interface VideoSurfaceProps {
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  /** The first frame can be displayed. */
  onReady(): void;
  onBufferingChange(isBuffering: boolean): void;
  onError(): void;
}
