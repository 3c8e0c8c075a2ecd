/* Layout of the public pages. Colours and components come from waywell.css. */

.website {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
}
.website > main {
  flex: 1;
}
.page--padded {
  padding-block: 2rem 3rem;
}

.site-header {
  padding-block: 0.5rem;
  background: var(--hero-start);
  color: var(--on-hero);
}
.site-header :focus-visible {
  outline-color: var(--on-hero);
}
.site-header nav {
  margin-left: auto;
}
.site-header nav a,
.site-header__app {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.site-header nav a:is(:hover, [aria-current]) {
  text-decoration: underline 2px;
  text-underline-offset: 0.5em;
}
.site-header__app {
  border: 1px solid;
  border-radius: 1.375rem;
  font-size: 0.875rem;
}
.site-footer {
  padding-block: 1.5rem;
  background: var(--muted);
}

@media (max-width: 38rem) {
  .site-header nav {
    order: 1;
    width: 100%;
    margin-left: -0.75rem;
  }
  .site-header__app {
    margin-left: auto;
  }
}

/* Home and search */

.home-hero {
  padding-block: clamp(1.5rem, 5vw, 4rem);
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
  gap: 1rem;
  padding: 1rem;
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
  gap: 0.75rem;
}
.category-tile {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: 7.5rem;
  padding: 1rem;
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
  gap: 2rem;
}
.filters-link {
  align-self: start;
}

@media (min-width: 50rem) {
  /* The height of a field's label, so that the buttons line up with the inputs. */
  .search-actions {
    flex-grow: 0;
    margin-top: 1.875rem;
  }
  .search-columns,
  .detail-columns {
    grid-template-columns: minmax(0, 1fr) 21rem;
    gap: 2.5rem;
  }
  .detail-columns > .card {
    position: sticky;
    top: 1rem;
    order: 1;
  }
  .filters-link {
    display: none;
  }
}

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

/* Cards: the title's link covers the whole card */

.list-card,
.article-card {
  position: relative;
}
:is(.list-card, .article-card) :is(h2, h3) {
  font-size: 1.125rem;
  font-weight: 700;
}
:is(.list-card, .article-card) a {
  color: inherit;
  text-decoration: none;
}
:is(.list-card, .article-card) a:hover {
  text-decoration: underline;
}
:is(.list-card, .article-card) a::after {
  position: absolute;
  content: '';
  inset: 0;
}

.list-card {
  display: flex;
  align-items: start;
  gap: 1rem;
}
.list-card > div {
  flex: 1;
  min-width: 0;
}
.list-card__badges {
  order: -1;
}
.list-card__picture,
.list-card > .icon-tile {
  flex: none;
  width: clamp(3.5rem, 16vw, 6rem);
  height: clamp(3.5rem, 16vw, 6rem);
  border-radius: 12px;
  font-size: 1.75rem;
  object-fit: cover;
}

.need-line {
  display: flex;
  gap: 0.375rem;
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 500;
}
.need-line .icon,
.info-line > .icon {
  margin-top: 0.125em;
}
.rating {
  white-space: nowrap;
}
.rating .icon {
  margin-right: 0.125rem;
  color: var(--star);
}

.event-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 24rem), 1fr));
  gap: 1.5rem 2.5rem;
  margin-bottom: 1rem;
}
.date-tile {
  display: grid;
  flex: none;
  width: 3.75rem;
  padding-block: 0.5rem;
  border-radius: 12px;
  background: var(--info-tint);
  color: var(--info);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-transform: uppercase;
}
.date-tile strong {
  color: inherit;
  font-size: 1.5rem;
  font-weight: 700;
}

.article-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
  gap: 2rem 1.5rem;
}
.article-card > :first-child,
.wide-picture {
  width: 100%;
  height: auto;
  aspect-ratio: 16 / 9;
  border-radius: 12px;
  object-fit: cover;
}
.article-card > .icon-tile {
  font-size: 2.5rem;
}

/* Place and event pages */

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
