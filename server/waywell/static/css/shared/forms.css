/* The classes of templates/macros/forms.html. */

.field {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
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
  gap: 0.375rem;
  color: var(--negative);
  font-size: 0.875rem;
  font-weight: 600;
}

.input {
  width: 100%;
  min-width: 0;
  min-height: 2.75rem;
  padding: 0.5625rem 0.75rem;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--background);
  color: var(--heading);
  font: inherit;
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
  padding: 0.75rem;
  border-style: dashed;
  cursor: pointer;
}

.input::file-selector-button {
  min-height: 2.75rem;
  margin-right: 0.75rem;
  padding-inline: 1rem;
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
  gap: 0.625rem;
  min-height: 2.75rem;
  color: var(--heading);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--primary);
}
