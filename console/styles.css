* {
  box-sizing: border-box;
}
html {
  color-scheme: light dark;
}
body {
  max-width: 960px;
  margin: 0 auto;
  padding: var(--space-xl);
  background: var(--ground);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul {
  margin: 0;
}
h1 {
  font-size: 26px;
  font-weight: 800;
}
h2 {
  font-size: 18px;
}
main,
.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
}
.narrow {
  max-width: 440px;
  margin: 12vh auto;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.row.fields {
  align-items: end;
}
.grow {
  flex: 1;
}
nav {
  margin: var(--space-lg) 0 var(--space-xl);
}
.card {
  padding: var(--space-xl);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-lg);
  background: var(--card);
}
button,
nav a {
  padding: var(--space-sm) var(--space-lg);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
button:hover,
nav a:hover {
  border-color: var(--accent);
}
button:disabled {
  opacity: 0.6;
  cursor: default;
}
.primary,
nav a[aria-current] {
  border-color: transparent;
  background: linear-gradient(90deg, var(--button-0), var(--button-1)) border-box;
  color: var(--onGradient);
}
.danger {
  border-color: transparent;
  background: var(--dangerSoft);
  color: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.field {
  display: grid;
  flex: 1;
  gap: var(--space-xs);
  color: var(--muted);
  font-size: 14px;
}
.field input {
  min-width: 0;
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--faint);
  border-radius: var(--radius-sm);
  background: var(--card);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    sans-serif;
}
input {
  accent-color: var(--accent);
}
.faint,
th {
  color: var(--faint);
  font-size: 14px;
}
.tag {
  padding: 2px var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--accentSoft);
  font-size: 14px;
}
.notice {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-sm);
  background: var(--accentSoft);
}
.warning {
  background: var(--urgentSoft);
  color: var(--urgent);
}
blockquote {
  margin: 0;
  padding: var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--ground);
  white-space: pre-wrap;
}
blockquote img {
  max-width: 100%;
  max-height: 320px;
  justify-self: start;
  border-radius: var(--radius-sm);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: var(--space-sm);
  border-bottom: 1px solid var(--hairline);
  text-align: start;
}
.scrolling {
  max-height: 220px;
  overflow-y: auto;
}
