/* Place, event and article cards. The title's link covers the whole card. */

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
  gap: 16px;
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
  gap: 6px;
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
  margin-right: 2px;
  color: var(--star);
}

.event-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 24rem), 1fr));
  gap: 24px 40px;
  margin-bottom: 16px;
}
.date-tile {
  display: grid;
  flex: none;
  width: 3.75rem;
  padding-block: 8px;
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
  gap: 32px 24px;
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

@media (width < 17.5rem) {
  .list-card > :is(.list-card__picture, .icon-tile, .date-tile) {
    display: none;
  }
}
