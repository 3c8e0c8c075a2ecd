/* The menu and workspace, and the panel of the sign-in and error pages. */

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
