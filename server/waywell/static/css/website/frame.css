/* The header and footer of the public pages. */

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
