/* Place and event pages. */

.detail-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
}
.detail-heading > .icon-tile {
  width: 5rem;
  height: 5rem;
  font-size: 2rem;
}
.photo-strip {
  display: flex;
  gap: 0.5rem;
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
  gap: 0.625rem;
}
.opening-state {
  color: var(--tone);
}
.opening-week {
  padding-bottom: 0.625rem;
  font-size: 0.875rem;
}
.opening-week > div {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
  padding-block: 0.125rem;
}
.opening-week dt {
  flex: none;
}
.opening-week dd {
  text-align: end;
}

.fact-group {
  padding-top: 1rem;
  border-top: 1px solid var(--divider);
}
.fact {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  column-gap: 0.75rem;
  padding-block: 0.625rem;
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
