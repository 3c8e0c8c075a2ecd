/* The menu and workspace, and the panel of the sign-in and error pages. */

.sidebar__content {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 8px;
  padding: 12px;
}

.sidebar__brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  padding-inline: 8px;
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
  gap: 2px;
}

.menu__item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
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
  gap: 28px;
  width: 100%;
  min-width: 0;
  max-width: 70rem;
  margin-inline: auto;
  padding: clamp(20px, 3.5vw, 48px);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 32px;
}

@media (width < 56rem) {
  .menu .menu__item {
    flex-direction: column;
    gap: 2px;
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
    gap: 24px;
    min-height: 100vh;
    padding: 32px 16px 16px;
  }

  .sidebar__brand {
    flex-direction: column;
    align-items: start;
  }

  .sidebar__brand span,
  .sidebar__name {
    display: block;
    padding-left: 4px;
  }

  .sidebar__account {
    margin-top: auto;
    padding-top: 16px;
    border-top: 1px solid #ffffff40;
  }

  .sidebar__name {
    padding: 0 12px 4px;
  }

  .menu {
    grid-template-columns: 1fr;
    gap: 4px;
  }
}

@media (width >= 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }
}

.banner {
  padding: clamp(32px, 14vh, 128px) 16px 96px;
  text-align: center;
}

.banner .wordmark {
  font-size: 2.25rem;
}

.panel {
  position: relative;
  width: min(100% - 32px, 28rem);
  margin: -64px auto 32px;
  padding: clamp(20px, 5vw, 32px);
  border-radius: 20px;
  background: var(--raised);
  box-shadow: 0 4px 24px #00000029;
  --gap: 20px;
}

.panel > form.row {
  justify-content: space-around;
}

.panel .empty-state {
  padding-block: 8px;
}

@media (width < 17.5rem) {
  .sidebar__content {
    grid-template-columns: minmax(0, 1fr);
  }

  .sidebar__account {
    grid-area: auto;
    font-size: 0.8125rem;
  }

  .menu {
    display: flex;
    flex-wrap: wrap;
  }

  .menu .menu__item {
    justify-content: center;
    width: auto;
    padding: 4px 8px;
  }

  .sidebar__account .menu__item {
    padding-inline: 8px;
  }

  .menu .icon {
    display: none;
  }

  .banner .wordmark {
    font-size: 1.5rem;
  }

  .panel {
    width: calc(100% - 24px);
    padding: 16px;
  }
}
