/* Sections that expand. */

.disclosure > summary {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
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
  margin-block: -10px;
}
.disclosure--inline > summary {
  color: inherit;
  font-weight: 400;
}

@media (width < 17.5rem) {
  .disclosure--group > summary {
    flex-wrap: wrap;
    padding-block: 8px;
  }

  .disclosure--group > summary > :first-child {
    flex-basis: 80%;
  }

  .disclosure--group .badge {
    order: 1;
  }
}
