/* Action bars, the needs form and uploads. */

/* Keeps a focused control clear of the action bar. */
html {
  scroll-padding-block: 1rem 7rem;
}

.form-section {
  margin-top: 20px;
}

.short-field {
  max-width: 16rem;
}

.action-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
  padding-block: 12px;
  border-top: 1px solid var(--divider);
  background: var(--background);
}

@media (width >= 40rem) and (height >= 30rem) {
  .action-bar--sticky {
    position: sticky;
    bottom: 0;
    margin-inline: -16px;
    padding-inline: 16px;
    box-shadow: 0 -8px 12px -8px #00000029;
  }
}

.need {
  display: grid;
  align-items: start;
  gap: 12px 32px;
}

@media (width >= 44rem) {
  .need {
    grid-template-columns: 1fr minmax(19rem, 45%);
  }
}

.need__text {
  display: flex;
  gap: 12px;
}

.need__text > .icon {
  color: var(--heading);
  font-size: 1.125rem;
}

.need__source {
  font-size: 0.875rem;
  --gap: 0 16px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.segments label {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 8px;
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
  margin-top: -16px;
}

@media (width < 17.5rem) {
  .need__text > .icon {
    display: none;
  }
}
