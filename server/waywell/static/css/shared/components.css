/* The classes of templates/macros/components.html. */

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
  vertical-align: -0.25em;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 0.2em;
  min-height: 44px;
  color: inherit;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
  white-space: nowrap;
}

.hero {
  background: linear-gradient(160deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}

.hero :focus-visible {
  outline-color: var(--on-hero);
}

.card {
  padding: clamp(16px, 3vw, 24px);
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--raised);
}

.icon-tile {
  display: grid;
  flex: none;
  width: 3rem;
  height: 3rem;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone, var(--heading));
  font-size: 1.2rem;
  place-items: center;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 8px 18px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: break-word;
  cursor: pointer;
}

.button:hover {
  box-shadow: inset 0 0 0 100vmax #8888881f;
}

.button:active {
  opacity: 0.7;
}

.button--secondary {
  background: var(--neutral-tint);
  color: var(--heading);
}

.button--danger {
  background: var(--negative-tint);
  color: var(--negative);
}

.button--text {
  padding-inline: 12px;
  background: none;
  color: var(--link);
}

.button--large {
  min-height: 56px;
  padding-inline: 24px;
  font-size: 1.125rem;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 6px 16px;
  border: 1px solid var(--outline);
  border-radius: 1.375rem;
  color: var(--heading);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.chip[aria-current],
.chip:has(:checked) {
  border-color: var(--inverse);
  background: var(--inverse);
  color: var(--on-inverse);
}

.chip:has(:focus-visible) {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: break-word;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
}

.notice > .icon {
  margin-top: 0.125em;
}

.notice > div {
  flex: 1;
  min-width: 0;
}

.notice :is(a, strong) {
  color: inherit;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 28rem;
  margin-inline: auto;
  padding-block: 40px;
  text-align: center;
}

.empty-state .icon-tile {
  width: 88px;
  height: 88px;
  margin-bottom: 12px;
  border-radius: 50%;
  font-size: 34px;
}

.empty-state > :is(.button, .row) {
  justify-content: center;
  margin-top: 12px;
}

.pager {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}

.prose {
  font-size: 1.0625rem;
  line-height: 1.65;
}

.prose > * + * {
  margin-top: 1em;
}

.prose :is(h2, h3) {
  margin-top: 1.6em;
}

.prose blockquote {
  padding-left: 16px;
  border-left: 3px solid var(--outline);
}

.prose pre {
  white-space: pre-wrap;
}

@media (forced-colors: active) {
  .badge,
  .notice {
    border: 1px solid;
  }

  .chip[aria-current],
  .chip:has(:checked) {
    border-width: 3px;
  }
}

@media (width < 17.5rem) {
  .icon {
    width: 0.8em;
  }

  .wordmark {
    font-size: 1.125rem;
  }

  .button,
  .chip {
    padding-inline: 12px;
  }

  .button--large {
    font-size: 1rem;
  }

  .button > .icon,
  .notice > .icon {
    display: none;
  }

  .card {
    padding: 12px;
  }

  .notice {
    padding-inline: 12px;
  }

  .row > .button {
    flex-grow: 1;
  }

  .empty-state .icon-tile {
    font-size: 52px;
  }
}
