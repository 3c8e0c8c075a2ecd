/* Layout utilities. */

.page {
  width: 100%;
  max-width: 70rem;
  margin-inline: auto;
  padding-inline: 1.25rem;
}

.reading {
  max-width: 42.5rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  --gap: 1rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap);
  --gap: 0.5rem;
}

.row--spread {
  justify-content: space-between;
  --gap: 0.5rem 1rem;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 1rem;
}

.gap-xs {
  --gap: 0.25rem;
}

.gap-sm {
  --gap: 0.5rem;
}

.gap-lg {
  --gap: 2rem;
}

.plain-list,
.divided-list {
  padding: 0;
  list-style: none;
}

.divided-list > * {
  padding-block: 1rem;
}

.divided-list > * + * {
  border-top: 1px solid var(--divider);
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
  top: 0.5rem;
  left: 0.5rem;
  z-index: 10;
  padding: 0.75rem 1rem;
  border-radius: 8px;
  background: var(--raised);
  font-weight: 600;
}
