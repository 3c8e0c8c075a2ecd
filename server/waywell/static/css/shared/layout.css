/* Layout utilities. Spacing is in px throughout, so that larger text keeps its room. */

.page {
  width: 100%;
  max-width: 70rem;
  margin-inline: auto;
  padding-inline: 20px;
}

.reading {
  max-width: 42.5rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  --gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap);
  --gap: 8px;
}

.row--spread {
  justify-content: space-between;
  --gap: 8px 16px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 16px;
}

.gap-xs {
  --gap: 4px;
}

.gap-sm {
  --gap: 8px;
}

.gap-lg {
  --gap: 32px;
}

.plain-list,
.divided-list {
  padding: 0;
  list-style: none;
}

.divided-list > * {
  padding-block: 16px;
}

.divided-list > * + * {
  border-top: 1px solid var(--divider);
}

.card > .divided-list > :last-child {
  padding-bottom: 0;
}

.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link:focus {
  position: absolute;
  top: 8px;
  left: 8px;
  z-index: 10;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--raised);
  font-weight: 600;
}
