.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
  min-width: 0;
}

.field-label {
  font-size: var(--font-caption);
  font-weight: 600;
}

.field-error {
  color: var(--danger);
  font-size: var(--font-caption);
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 14px;
  border: 1px solid var(--field-border);
  border-radius: var(--radius-field);
  background: var(--inset);
}

.input::placeholder {
  color: var(--muted);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

textarea.input {
  resize: vertical;
}

.select {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
}

.select .input {
  padding-right: 40px;
  text-overflow: ellipsis;
  appearance: none;
}

.select svg {
  position: absolute;
  right: 14px;
  color: var(--muted);
  pointer-events: none;
}

.drop-zone {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-style: dashed;
  overflow-wrap: anywhere;
}

.drop-zone:hover {
  border-color: var(--primary);
}

.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--primary);
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.search {
  position: relative;
  display: flex;
  align-items: center;
  width: min(100%, 440px);
}

.search svg {
  position: absolute;
  left: 16px;
  color: var(--muted);
  pointer-events: none;
}

.search .input {
  padding-left: 44px;
  text-overflow: ellipsis;
  border-radius: var(--radius-round);
}

.page > .search .input,
.page > .toolbar .input {
  background: var(--card);
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height-small);
  cursor: pointer;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

.choice-list {
  display: grid;
  gap: 2px;
}

.choice-list .choice {
  padding: 6px 12px;
  border-radius: var(--radius-field);
}

.choice-list .choice:hover {
  background: var(--inset);
}

.choice-list .choice:has(:checked) {
  background: var(--primary-tint);
}
