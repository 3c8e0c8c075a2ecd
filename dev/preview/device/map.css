.preview-map {
  --map-park: light-dark(#d8edd0, #1f3628);
  --map-road: light-dark(#ffffff, #3a3f49);
  --map-water: light-dark(#bddcf6, #17344f);

  position: absolute;
  inset: 0;
  isolation: isolate;
  overflow: clip;
  background: light-dark(#f1f0eb, #22252c);
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.preview-map-background {
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.preview-map-marker,
.preview-map-user {
  position: absolute;
  translate: -50% -50%;
}

.preview-map-marker {
  width: max-content;
  /* Holds the target's size while its image loads. */
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.preview-map-marker img {
  display: block;
}

.preview-map-marker[aria-current='true'] {
  z-index: 1;
}

.preview-map-marker span {
  position: absolute;
  bottom: 100%;
  left: 50%;
  translate: -50%;
  max-width: 240px;
  padding: 7px 12px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--color-raised);
  box-shadow: 0 2px 8px #0004;
  color: var(--color-heading);
  font: 14px/20px PretendardStd-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}

.preview-map-user {
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1d85ff;
  box-shadow: 0 0 0 9px #1d85ff30;
  pointer-events: none;
}
