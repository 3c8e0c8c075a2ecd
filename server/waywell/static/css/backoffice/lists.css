/* List rows, count tiles and tables. */

.link-row,
.change,
.place-heading {
  position: relative;
  display: flex;
  align-items: center;
  gap: 16px;
}

.link-row > .icon-tile {
  align-self: start;
}

.link-row__content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 16px;
  min-width: 0;
}

.link-row a {
  color: var(--heading);
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
}

.link-row a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.link-row:hover a {
  color: var(--link);
  text-decoration: underline;
}

img.icon-tile {
  object-fit: cover;
}

.date-tile {
  align-content: center;
  font-weight: 700;
  line-height: 1.1;
}

.date-tile small {
  font-size: 0.75rem;
  text-transform: uppercase;
}

.place-heading > .icon-tile {
  align-self: start;
  width: clamp(3rem, 8vw, 4.25rem);
  height: auto;
  aspect-ratio: 1;
  font-size: clamp(1.2rem, 3vw, 1.6rem);
}

.change {
  align-items: start;
}

.change > .icon-tile {
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  font-size: 1rem;
}

.transition,
.fact-value {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}

.tile {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 20px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--body);
  text-decoration: none;
}

.tile > .icon {
  position: absolute;
  right: 20px;
  color: var(--heading);
  font-size: 1.5rem;
}

.tile span {
  font-size: 0.875rem;
}

a.tile:hover span {
  text-decoration: underline;
}

.tile__count {
  margin-bottom: 12px;
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 1;
}

.grid--counts {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 8rem), 1fr));
}

.table-scroller {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: normal;
}

th,
td {
  padding: 10px 16px 10px 0;
  border-bottom: 1px solid var(--divider);
  text-align: left;
  vertical-align: top;
}

th {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

@media (width < 17.5rem) {
  :is(.link-row, .change, .place-heading) > :is(.icon-tile, .icon) {
    display: none;
  }

  .tile > .icon {
    font-size: 1.25rem;
  }

  .tile__count {
    font-size: 1.5rem;
  }

  thead {
    display: none;
  }

  tr {
    display: block;
    padding-block: 12px;
    border-bottom: 1px solid var(--divider);
  }

  td {
    display: block;
    padding: 0;
    border: 0;
    overflow-wrap: anywhere;
  }

  td[data-label]::before {
    content: attr(data-label) ' ';
    font-weight: 600;
  }
}
