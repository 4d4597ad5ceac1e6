:where(.preview-shell, .date-picker) {
  color: var(--text);
  font: 14px/20px var(--font-regular);

  * {
    box-sizing: border-box;
    margin: 0;
  }
  h2,
  h3,
  strong {
    font-family: var(--font-semibold);
    font-weight: normal;
  }
  h2 {
    font-size: 18px;
    line-height: 24px;
  }
  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button:active {
    opacity: 0.7;
  }
  button:disabled {
    opacity: 0.4;
    cursor: default;
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.caption {
  color: var(--text-muted);
  font-size: 13px;
  line-height: 18px;
}

.button {
  min-height: var(--control-height, 44px);
  padding: 0 12px;
  border-radius: 12px;
  background: var(--surface-variant);
  font-family: var(--font-semibold);

  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }
  &:enabled:hover {
    filter: brightness(0.95);
  }
}

.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--control-height, 44px);
}

.segmented-control {
  display: flex;
  width: 184px;
  padding: 2px;
  border-radius: 10px;
  background: var(--surface-variant);

  label {
    position: relative;
    flex: 1;
    border-radius: 8px;
    color: var(--text-muted);
    font: 12px/26px var(--font-semibold);
    text-align: center;
  }
  label:has(:checked) {
    background: var(--surface-raised);
    box-shadow: 0 1px 3px #101c3626;
    color: var(--text);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.switch {
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: var(--outline);
  appearance: none;
  cursor: pointer;

  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--surface);
    transition: translate 120ms;
  }
  &:checked {
    background: var(--accent);
  }
  &:checked::before {
    translate: 16px;
  }
}
