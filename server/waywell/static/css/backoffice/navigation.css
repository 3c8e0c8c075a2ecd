/* Back links, tabs and search. */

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
