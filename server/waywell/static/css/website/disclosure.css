/* Sections that expand. */

.disclosure > summary {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.75rem;
  color: var(--link);
  font-weight: 500;
  list-style: none;
}
.disclosure > summary::-webkit-details-marker {
  display: none;
}
.disclosure[open] > summary > .icon {
  rotate: 180deg;
}
.disclosure--group {
  border-bottom: 1px solid var(--divider);
}
.disclosure--group > summary {
  color: var(--heading);
  font-weight: 600;
}
.disclosure--group > summary > :first-child {
  flex: 1;
}
.disclosure--group .badge {
  flex: none;
}
.disclosure--inline {
  flex: 1;
  margin-block: -0.625rem;
}
.disclosure--inline > summary {
  color: inherit;
  font-weight: 400;
}
