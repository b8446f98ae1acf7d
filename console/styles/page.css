@font-face {
  font-family: 'Readex Pro';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf');
}
@font-face {
  font-family: 'Readex Pro';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf');
}
* {
  box-sizing: border-box;
}
html {
  color-scheme: light dark;
  overflow-y: scroll;
  background: var(--ground);
}
body {
  --padding: var(--space-xl);
  max-width: 960px;
  margin: 0 auto;
  padding: var(--padding);
  color: var(--text);
  font:
    0.9375rem/1.6 'Readex Pro',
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
h1,
h2,
h3,
strong,
th {
  font-weight: 600;
}
h1 {
  font-size: 1.625rem;
}
h2,
h3 {
  font-size: 1.1875rem;
}
section h3 {
  font-size: 1rem;
}
a {
  color: var(--accent);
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
  flex: 1 1 auto;
}
.end {
  margin-inline-start: auto;
}
nav {
  margin: var(--space-lg) 0 var(--space-xl);
}
.card {
  padding: var(--padding);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-lg);
  background: var(--card);
}
.pinned {
  position: sticky;
  top: var(--space-sm);
  z-index: 1;
}
.pinned:empty,
.row:empty {
  display: none;
}
dialog {
  width: 460px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
}
dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
@media (width < 640px) {
  body {
    --padding: var(--space-lg);
  }
  h1 {
    font-size: 1.1875rem;
  }
  .wide {
    display: none;
  }
}
