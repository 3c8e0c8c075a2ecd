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
  padding-block: 32px 48px;
}

.site-header {
  padding-block: 8px;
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
  gap: 6px;
  min-height: 44px;
  padding-inline: 12px;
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
  padding-block: 24px;
  background: var(--muted);
}

@media (max-width: 38rem) {
  .site-header nav {
    order: 1;
    width: 100%;
    margin-left: -12px;
  }
  .site-header__app {
    margin-left: auto;
  }
}

@media (width < 17.5rem) {
  .site-header nav {
    column-gap: 16px;
    margin-left: 0;
    font-size: 0.875rem;
  }

  .site-header nav a {
    padding-inline: 0;
  }

  .site-header__app {
    order: 2;
    margin: 4px 0 8px;
  }
}
