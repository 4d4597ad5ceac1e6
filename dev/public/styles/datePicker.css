.date-picker {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  width: 100%;
  font-size: 16px;
}

/* The height of six weeks, so that the sheet does not move between months. */
.month-grid {
  min-height: 336px;
}

.month-header {
  display: flex;
  align-items: center;

  strong {
    flex: 1;
    padding-inline-start: 10px;
  }
  button {
    color: var(--accent);
  }
}

.weekday-row {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  color: var(--text-muted);
  font: 12px/28px var(--font-semibold);
  text-align: center;
}

.day-button {
  &:enabled:hover {
    background: var(--surface-variant);
  }
  &[aria-current='date'] {
    color: var(--accent);
    font-family: var(--font-semibold);
  }
  &:enabled[aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
    font-family: var(--font-semibold);
  }
}

.time-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 15px;
  font-family: var(--font-semibold);

  input {
    height: 44px;
    padding: 0 12px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
  }
}
