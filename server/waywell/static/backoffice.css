/* The back office's layout, on top of waywell.css. */

/* Keeps a focused control clear of the action bar. */
html {
  scroll-padding-block: 1rem 7rem;
}

/* Frame */

.sidebar__content {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0.25rem 0.5rem;
  padding: 0.75rem;
}

.sidebar__brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 0.75rem;
  padding-inline: 0.5rem;
}

.sidebar__brand span,
.sidebar__name {
  display: none;
  font-size: 0.875rem;
}

.sidebar__account {
  grid-area: 1 / 2;
}

.menu {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: repeat(auto-fit, minmax(5.75rem, 1fr));
  gap: 0.125rem;
}

.menu__item {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  width: 100%;
  min-height: 2.75rem;
  padding: 0.5rem 0.75rem;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.menu__item:hover {
  background: #ffffff1f;
}

.menu__item[aria-current] {
  background: var(--background);
  color: var(--info);
  font-weight: 700;
}

.workspace {
  display: flex;
  flex-direction: column;
  gap: 1.75rem;
  width: 100%;
  min-width: 0;
  max-width: 70rem;
  margin-inline: auto;
  padding: clamp(1.25rem, 3.5vw, 3rem);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 2rem;
}

@media (width < 56rem) {
  .menu .menu__item {
    flex-direction: column;
    gap: 0.125rem;
    padding-inline: 0;
    font-size: 0.8125rem;
  }

  .menu .icon {
    font-size: 1.125rem;
  }
}

@media (width >= 56rem) {
  .shell {
    display: grid;
    grid-template-columns: 15rem 1fr;
  }

  .sidebar__content {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    gap: 1.5rem;
    min-height: 100vh;
    padding: 2rem 1rem 1rem;
  }

  .sidebar__brand {
    flex-direction: column;
    align-items: start;
  }

  .sidebar__brand span,
  .sidebar__name {
    display: block;
    padding-left: 0.25rem;
  }

  .sidebar__account {
    margin-top: auto;
    padding-top: 1rem;
    border-top: 1px solid #ffffff40;
  }

  .sidebar__name {
    padding: 0 0.75rem 0.25rem;
  }

  .menu {
    grid-template-columns: 1fr;
    gap: 0.25rem;
  }
}

@media (width >= 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }
}

.banner {
  padding: clamp(2rem, 14vh, 8rem) 1rem 6rem;
  text-align: center;
}

.banner .wordmark {
  font-size: 2.25rem;
}

.panel {
  position: relative;
  width: min(100% - 2rem, 28rem);
  margin: -4rem auto 2rem;
  padding: clamp(1.25rem, 5vw, 2rem);
  border-radius: 20px;
  background: var(--raised);
  box-shadow: 0 4px 24px #00000029;
  --gap: 1.25rem;
}

.panel .empty-state {
  padding-block: 0.5rem;
}

/* Navigation */

.back-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 0.375rem;
  min-height: 2.75rem;
  margin-block: -0.5rem;
  font-weight: 500;
  text-decoration: none;
}

.back-link:hover {
  text-decoration: underline;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  box-shadow: inset 0 -1px var(--divider);
}

.tabs a {
  padding: 0.75rem clamp(0.625rem, 1.5vw, 1rem);
  border-bottom: 3px solid transparent;
  color: var(--secondary);
  font-weight: 500;
  text-decoration: none;
}

.tabs a:hover,
.tabs a[aria-current] {
  color: var(--heading);
}

.tabs a[aria-current] {
  border-color: currentColor;
  font-weight: 700;
}

@media (width < 40rem) {
  .tabs {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(5.75rem, 1fr));
    box-shadow: none;
  }

  .tabs a {
    align-content: center;
    padding-inline: 0;
    box-shadow: 0 1px var(--divider);
    font-size: 0.9375rem;
    text-align: center;
  }
}

.search {
  position: relative;
  display: flex;
  gap: 0.5rem;
}

.search > .icon {
  position: absolute;
  top: calc(50% - 0.625em);
  left: 0.875rem;
  color: var(--secondary);
}

.search .button {
  flex: none;
}

.search .input {
  min-height: 3rem;
  padding-left: 2.75rem;
}

/* Lists */

.link-row,
.change,
.place-heading {
  position: relative;
  display: flex;
  align-items: center;
  gap: 1rem;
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
  gap: 0.375rem 1rem;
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
  gap: 0.25rem 0.5rem;
}

.tile {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 1.25rem;
  border-radius: 12px;
  background: var(--tint);
  color: var(--body);
  text-decoration: none;
}

.tile > .icon {
  position: absolute;
  right: 1.25rem;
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
  margin-bottom: 0.75rem;
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 1;
}

.grid--counts {
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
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
  padding: 0.625rem 1rem 0.625rem 0;
  border-bottom: 1px solid var(--divider);
  text-align: left;
  vertical-align: top;
}

th {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

/* Forms */

.form-section {
  margin-top: 1.25rem;
}

.short-field {
  max-width: 16rem;
}

.action-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1rem;
  padding-block: 0.75rem;
  border-top: 1px solid var(--divider);
  background: var(--background);
}

@media (width >= 40rem) and (height >= 30rem) {
  .action-bar--sticky {
    position: sticky;
    bottom: 0;
    margin-inline: -1rem;
    padding-inline: 1rem;
    box-shadow: 0 -8px 12px -8px #00000029;
  }
}

.need {
  display: grid;
  align-items: start;
  gap: 0.75rem 2rem;
}

@media (width >= 44rem) {
  .need {
    grid-template-columns: 1fr minmax(19rem, 45%);
  }
}

.need__text {
  display: flex;
  gap: 0.75rem;
}

.need__text > .icon {
  color: var(--heading);
  font-size: 1.125rem;
}

.need__source {
  font-size: 0.875rem;
  --gap: 0 1rem;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}

.segments label {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  min-height: 2.75rem;
  padding-inline: 0.5rem;
  border: 1px solid var(--divider);
  border-radius: 8px;
  font-weight: 500;
  cursor: pointer;
}

.segments input {
  width: 1rem;
  height: 1rem;
  accent-color: var(--tone);
}

.segments label:has(:checked) {
  border-color: transparent;
  background: var(--tint);
  color: var(--tone);
}

.segments label:has(:focus-visible) {
  outline: 3px solid var(--link);
  outline-offset: 1px;
}

.segments input:focus-visible {
  outline: none;
}

.removal summary {
  color: var(--negative);
}

.removal[open] {
  width: 100%;
}

.upload-status {
  color: var(--info);
  font-weight: 600;
  text-align: center;
}

.upload-status:empty {
  margin-top: -1rem;
}

/* Pictures */

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 14rem), 1fr));
  gap: 1.5rem 1rem;
}

.photo-grid .row {
  margin-top: auto;
}

.photo {
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 8px;
  background: var(--muted);
  object-fit: cover;
}

.photo--whole {
  max-height: 32rem;
  aspect-ratio: auto;
  object-fit: contain;
}

.article-title {
  font-size: 1.625rem;
  font-weight: 700;
}
