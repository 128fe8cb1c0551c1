@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 900;
  font-display: swap;
  src: url('../fonts/Roboto-Black.ttf');
}

/* The app's palettes. A test holds them to its tokens. */
:root {
  color-scheme: light;
  --page: #f8f8f8;
  --card: #ffffff;
  --border: #e0e0e0;
  --text: #1a1a1a;
  --secondary: #555555;
  --muted: #6b6b6b;
  --primary: #6200ee;
  --on-primary: #ffffff;
  --error: #c62828;
  --success: #2e7d32;
  --pending: #92400e;
  --primary-tint: #ede0fd;
  --error-tint: #fdecec;
  --success-tint: #edf7ee;
  --pending-tint: #fef0d6;
  --muted-tint: #f0f0f0;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #0f0f0f;
    --card: #1c1c1e;
    --border: #2c2c2e;
    --text: #f2f2f7;
    --secondary: #aeaeb2;
    --muted: #98989f;
    --primary: #bb86fc;
    --on-primary: #000000;
    --error: #ff453a;
    --success: #30d158;
    --pending: #fbbf24;
    --primary-tint: #2d2340;
    --error-tint: #2b1413;
    --success-tint: #15301d;
    --pending-tint: #3b2f14;
    --muted-tint: #2c2c2e;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.35 Roboto, system-ui, sans-serif;
  overflow-wrap: break-word;
}
main {
  max-width: 70rem;
  margin: 0 auto;
  padding: 24px 16px 48px;
}
h1 {
  margin: 0 0 16px;
  font-size: 1.625rem;
  font-weight: 900;
}
h2,
label,
legend {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
h2 {
  margin: 28px 0 8px;
}
h3 {
  margin: 0;
  font-size: 1rem;
}
p {
  margin: 0 0 12px;
}
a {
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
a:hover,
p a:not(.button) {
  text-decoration: underline;
}
del {
  color: var(--muted);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.fault {
  color: var(--error);
  font-weight: 700;
}
.narrow {
  max-width: 30rem;
}
.centred {
  margin-inline: auto;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
  min-height: 56px;
  padding: 0 max(16px, 50% - 35rem + 16px);
  background: var(--card);
  border-bottom: 1px solid var(--border);
}
.top-bar strong {
  flex: 1;
  min-width: 0;
  padding: 8px 0;
}
.top-bar nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}
.top-bar a,
.top-bar button.link {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  color: var(--secondary);
  font-size: 1rem;
  font-weight: 400;
}
.top-bar [aria-current] {
  color: var(--primary);
  font-weight: 700;
}

/* A title with its controls, and a row of buttons. */
.title-row,
.actions,
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 16px 0;
}
.title-row {
  justify-content: space-between;
  margin-top: 0;
}
.title-row h1 {
  margin: 0;
}
.pager {
  justify-content: center;
  gap: 16px;
}

button,
.button,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button.quiet,
.button.quiet,
::file-selector-button {
  border-color: var(--border);
  background: var(--card);
  color: var(--primary);
}
button.link {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
}
button.danger,
.button.danger {
  border-color: var(--error);
  background: var(--card);
  color: var(--error);
}
button:active,
.button:active {
  opacity: 0.6;
}
.button:hover {
  text-decoration: none;
}

.field label {
  display: block;
  margin-bottom: 4px;
}
.field p {
  min-height: 1.2em;
  margin: 4px 0 10px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.field input,
.field select,
.field textarea {
  width: 100%;
}
input,
select,
textarea {
  max-width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid color-mix(in srgb, var(--muted), var(--border));
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
input[type='radio'] {
  flex: none;
  width: 22px;
  min-height: 22px;
  accent-color: var(--primary);
}
input[type='file'] {
  padding: 0;
  border: 0;
  background: none;
}
::file-selector-button {
  margin-right: 12px;
}
[aria-invalid] {
  border-color: var(--error);
}
fieldset {
  min-width: 0;
  margin: 0 0 12px;
  padding: 0;
  border: 0;
}
/* The label around a radio button. */
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font: inherit;
  letter-spacing: 0;
  text-transform: none;
}

.card,
.tiles li,
.table {
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}
.card {
  margin-bottom: 12px;
  padding: 16px;
}
.card > :last-child {
  margin-bottom: 0;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 8px;
  margin: 0 0 12px;
  padding: 0;
  list-style: none;
}
.tiles li {
  padding: 12px 16px;
}
.tiles strong {
  display: block;
  color: var(--primary);
  font-size: clamp(1rem, 5vw, 1.375rem);
  font-variant-numeric: tabular-nums;
}

/* Around a table, with tabindex="0", role="region" and an aria-label, so that a keyboard can scroll it. */
.table {
  position: relative;
  margin-bottom: 12px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}
th,
td {
  padding: 11px 12px;
  text-align: left;
  vertical-align: baseline;
}
thead th {
  color: var(--secondary);
  font-size: 0.75rem;
}
tbody tr,
tfoot tr {
  border-top: 1px solid var(--border);
}
/* A link is as tall as a thumb without making its row taller. */
table a {
  padding-block: 12px;
}
table a:only-child {
  display: block;
  margin-block: -12px;
}
.figure {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.notice,
.pill {
  background: var(--muted-tint);
}
.notice {
  margin: 0 0 12px;
  padding: 12px 16px;
  border-radius: 12px;
}
.notice > :last-child {
  margin-bottom: 0;
}
.pill {
  padding: 2px 8px;
  border-radius: 999px;
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
.success {
  background: var(--success-tint);
}
.pending {
  background: var(--pending-tint);
}
.error {
  background: var(--error-tint);
}
.pill.success {
  color: var(--success);
}
.pill.pending {
  color: var(--pending);
}

/* One input with its button. */
.inline-form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 4px 0 8px;
}
.inline-form input {
  flex: 1 1 8rem;
  min-width: 0;
}
.inline-form input[type='file'] {
  flex-basis: 18rem;
}
.count-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.count-row a {
  flex: none;
  padding: 12px 0;
}

.problems {
  max-height: 22rem;
  margin-top: 0;
  overflow-y: auto;
  list-style: none;
}
.problems li + li {
  margin-top: 8px;
}

/* An uploaded sheet, with the match of each column under its heading. */
.sheet {
  max-height: 70vh;
}
.sheet thead {
  position: sticky;
  top: 0;
  background: var(--card);
}
.sheet thead th {
  padding-bottom: 0;
}
.sheet :is(th, td) {
  padding-right: 4px;
}
.sheet td {
  white-space: nowrap;
}
.sheet select {
  display: block;
  max-width: none;
  min-height: 44px;
  margin-left: -4px;
  padding: 0;
  border: 0;
  color: var(--primary);
  field-sizing: content;
}

/* Links that choose among views. */
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}
.chips a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--secondary);
}
.chips [aria-current] {
  border-color: var(--primary);
  background: var(--primary-tint);
  color: var(--primary);
}

/* Side by side where there is room. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: 12px 24px;
}
.columns > * > h2:first-child,
h1 + h2 {
  margin-top: 0;
}
h1 .pill {
  vertical-align: middle;
}
td.name {
  overflow-wrap: anywhere;
}
.as-written {
  white-space: pre-wrap;
}
summary {
  padding-block: 12px;
  color: var(--primary);
  font-weight: 700;
  cursor: pointer;
}

.steps {
  margin-top: 0;
  padding-block: 4px;
  list-style: none;
  counter-reset: step;
}
.steps li {
  position: relative;
  padding: 12px 0 12px 44px;
  counter-increment: step;
}
.steps li + li,
.lines li {
  border-top: 1px solid var(--border);
}
.steps li::before {
  content: counter(step);
  position: absolute;
  left: 0;
  width: 32px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}
.steps .done::before {
  content: '✓';
  background: var(--success-tint);
  color: var(--success);
}
.steps .muted {
  display: block;
}
.lines {
  margin: 0;
  padding: 0;
  list-style: none;
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}
.lines li {
  position: relative;
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
}
.lines li:last-child {
  padding-bottom: 0;
}
/* The whole row is the link. */
.steps a::after,
.lines a::after {
  content: '';
  position: absolute;
  inset: 0;
}

@media screen and (max-width: 48rem) {
  .top-bar nav {
    order: 1;
    width: 100%;
    justify-content: space-between;
    gap: 0 4px;
  }
  .top-bar a,
  .top-bar button.link {
    font-size: 0.875rem;
  }
  th,
  td {
    padding-inline: 8px;
  }
  .wide-only {
    display: none;
  }
}

@media screen and (max-width: 23rem) {
  .top-bar nav {
    width: calc(100% + 16px);
    margin-inline: -8px;
    gap: 0;
  }
  .top-bar nav a {
    font-size: 0.8125rem;
  }
}

@media screen and (min-width: 48.01rem) {
  .figure + :is(th, td):not(.figure) {
    padding-left: 32px;
  }
}

@media print {
  body {
    background: none;
  }
  main {
    max-width: none;
    padding: 0;
  }
  .top-bar,
  .actions,
  .pager,
  .screen-only {
    display: none;
  }
  .table {
    overflow: visible;
  }
  tr,
  .card {
    break-inside: avoid;
  }
}
