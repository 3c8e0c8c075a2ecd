/* Back links, tabs and search. */

.back-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  min-height: 44px;
  margin-block: -8px;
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
  padding: 12px clamp(10px, 1.5vw, 16px);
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
  gap: 8px;
}

.search > .icon {
  position: absolute;
  top: calc(50% - 0.625em);
  left: 14px;
  color: var(--secondary);
}

.search .button {
  flex: none;
}

.search .input {
  min-height: 48px;
  padding-left: calc(1.25rem + 24px);
}

@media (width < 17.5rem) {
  .tabs {
    display: flex;
  }

  .tabs a {
    flex: 1 1 auto;
    padding: 8px;
  }

  .search {
    flex-direction: column;
  }

  .search > .icon {
    display: none;
  }

  .search .input {
    padding-left: 8px;
  }

  .back-link {
    margin-block: 0;
  }
}
