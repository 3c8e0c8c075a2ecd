/* Place and event pages. */

.detail-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}
.detail-heading > .icon-tile {
  width: 5rem;
  height: 5rem;
  font-size: 2rem;
}
.photo-strip {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.photo-strip img {
  flex: none;
  height: clamp(11rem, 30vw, 18rem);
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  object-fit: cover;
}
.info-line {
  display: flex;
  gap: 10px;
}
.opening-state {
  color: var(--tone);
}
.opening-week {
  padding-bottom: 10px;
  font-size: 0.875rem;
}
.opening-week > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 2px;
}
.opening-week dt {
  flex: none;
}
.opening-week dd {
  text-align: end;
}

.fact-group {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
.fact {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  column-gap: 12px;
  padding-block: 10px;
}
.fact > .icon {
  font-size: 1.2rem;
}
.fact > strong {
  font-weight: 500;
}
.fact > div {
  grid-column: 2 / -1;
}

.tour-viewport {
  overflow: hidden;
  border-radius: 12px;
  background: var(--muted);
}
.tour-viewport video {
  width: 100%;
}
.tour-viewport--draggable {
  position: relative;
  aspect-ratio: 100 / 62.5;
  cursor: grab;
  touch-action: pan-y;
}
.tour-viewport--draggable video {
  position: absolute;
  width: 460%;
  max-width: none;
  aspect-ratio: 460 / 120;
}

@media (width < 17.5rem) {
  .detail-heading > .icon-tile,
  .fact > .icon,
  .info-line > .icon {
    display: none;
  }

  .photo-strip img {
    width: 90%;
    height: auto;
  }

  .fact {
    display: flex;
    flex-direction: column;
    gap: 4px;
  }

  .opening-week > div {
    flex-direction: column;
    gap: 0;
  }

  .opening-week dt {
    font-weight: 600;
  }

  .opening-week dd {
    text-align: start;
  }

  .fact + .fact {
    border-top: 1px solid var(--divider);
  }
}
