/* The classes of templates/macros/forms.html. */

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field__label {
  color: var(--heading);
  font-weight: 600;
}

.field__label .secondary {
  font-weight: 400;
}

.field__error {
  display: flex;
  gap: 6px;
  color: var(--negative);
  font-size: 0.875rem;
  font-weight: 600;
}

.input {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--background);
  color: var(--heading);
  font: inherit;
  text-overflow: ellipsis;
}

.input::placeholder {
  color: var(--secondary);
  opacity: 1;
}

.input[aria-invalid='true'] {
  border-color: var(--negative);
  box-shadow: 0 0 0 1px var(--negative);
}

textarea.input {
  resize: vertical;
}

.input[type='file'] {
  padding: 12px;
  border-style: dashed;
  cursor: pointer;
}

.input::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: 8px;
  background: var(--info-tint);
  color: var(--info);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: var(--heading);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--primary);
}

@media (width < 17.5rem) {
  .input {
    padding-inline: 8px;
  }

  .input::file-selector-button {
    display: block;
    margin: 0 0 8px;
    padding-inline: 8px;
  }

  .input:is(select, [type='file'], [type='date']) {
    font-size: 0.875rem;
  }

  .choice input {
    width: 28px;
    height: 28px;
  }

  .choice > .icon {
    display: none;
  }

  .input[type='datetime-local'] {
    font-size: 0.625rem;
  }

  .choice {
    padding-block: 8px;
    line-height: 1.25;
  }
}
