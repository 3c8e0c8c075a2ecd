/* The home page, the search bar and the filters. */

.home-hero {
  padding-block: clamp(24px, 5vw, 64px);
  background: linear-gradient(var(--hero-start), var(--hero-end));
}
.home-hero h1 {
  color: inherit;
  font-size: clamp(2rem, 1.4rem + 3vw, 3.25rem);
  line-height: 1.15;
}
.home-hero h1 + p {
  font-size: 1.125rem;
}
.home-hero .card :focus-visible {
  outline-color: var(--link);
}

.search-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
  padding: 16px;
}
.search-bar > .field {
  flex: 2 1 15rem;
}
.search-bar > .field--short {
  flex: 1 1 9rem;
}
.search-actions {
  flex: 1 1 auto;
}
.search-actions > * {
  flex: 1 1 auto;
}

.category-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(max(7.5rem, 14%), 100%), 1fr));
  gap: 12px;
}
.category-tile {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: 120px;
  padding: 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--tint);
  color: var(--heading);
  font: inherit;
  font-weight: 600;
  text-align: start;
  cursor: pointer;
}
.category-tile:hover {
  border-color: var(--outline);
}
.category-tile .icon {
  align-self: end;
  font-size: 2rem;
}

.search-columns,
.detail-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 32px;
}
.filters-link {
  align-self: start;
}

@media (min-width: 50rem) {
  /* The height of a field's label, so that the buttons line up with the inputs. */
  .search-actions {
    flex-grow: 0;
    margin-top: calc(1.5rem + 6px);
  }
  .search-columns,
  .detail-columns {
    grid-template-columns: minmax(0, 1fr) 21rem;
    gap: 40px;
  }
  .detail-columns > .card {
    position: sticky;
    top: 16px;
    order: 1;
  }
  .filters-link {
    display: none;
  }
}

@media (width < 17.5rem) {
  .home-hero h1 {
    font-size: 1.5rem;
  }

  .home-hero h1 + p {
    font-size: 1rem;
  }

  .search-bar {
    padding: 12px;
  }

  .category-tile {
    flex-direction: row;
    align-items: center;
    min-height: 0;
  }

  .category-tile .icon {
    align-self: center;
    font-size: 1.5rem;
  }
}
