button,
nav a,
::file-selector-button {
  min-height: var(--touch);
  padding: var(--space-sm) var(--space-lg);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
nav a {
  align-content: center;
}
button:hover,
nav a:hover {
  border-color: var(--accent);
}
button:disabled,
[aria-busy='true'] {
  opacity: 0.6;
  cursor: default;
}
.primary,
nav a[aria-current] {
  border-color: transparent;
  background: linear-gradient(90deg, var(--button-0), var(--button-1)) border-box;
  color: var(--onGradient);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.field,
.field label {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xs);
  color: var(--muted);
}
.field input {
  min-height: var(--touch);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-sm);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}
.field input[aria-invalid='true'] {
  border-color: var(--danger);
}
/* The box is emptied after each choice, so the browser's "No file chosen" would be untrue. */
.field input[type='file'] {
  padding: 0;
  border: 0;
  color: transparent;
}
.tick {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--touch);
}
.tick input {
  flex: none;
  width: 20px;
  height: 20px;
}
input,
progress {
  accent-color: var(--accent);
}
progress {
  width: 100%;
}
