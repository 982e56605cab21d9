@font-face {
  font-family: Sarabun;
  src: url(Sarabun-Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Sarabun;
  src: url(Sarabun-SemiBold.ttf);
  font-weight: 600 700;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --page: #f3f4f6;
  --card: #fff;
  --sheet: #115e59;
  --line: #e5e7eb;
  --outline: #6b7280;
  --ink: #111827;
  --muted: #4b5563;
  --link: #1d4ed8;
  --neutral: #e5e7eb;
  --info: #dbeafe;
  --info-ink: #1e40af;
  --success: #d1fae5;
  --success-ink: #065f46;
  --warning: #fef3c7;
  --warning-ink: #92400e;
  --danger: #fee2e2;
  --danger-ink: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827;
    --card: #1f2937;
    --sheet: #134e4a;
    --line: #374151;
    --outline: #9ca3af;
    --ink: #f9fafb;
    --muted: #d1d5db;
    --link: #93c5fd;
    --neutral: #374151;
    --info: #1e3a8a;
    --info-ink: #dbeafe;
    --success: #064e3b;
    --success-ink: #a7f3d0;
    --warning: #78350f;
    --warning-ink: #fde68a;
    --danger: #7f1d1d;
    --danger-ink: #fecaca;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
/* The line height leaves room for Thai tone marks. */
body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.6 Sarabun,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
ul {
  list-style: none;
  padding: 0;
}
ul:not(:has(li)),
dl:not(:has(div)) {
  display: none;
}
a {
  color: var(--link);
}
code {
  user-select: all;
}
:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}
.muted,
dt {
  color: var(--muted);
  font-size: 0.875rem;
}

header {
  background: var(--card);
  border-bottom: 1px solid var(--line);
}
.bar,
main {
  margin: 0 auto;
  max-width: 64rem;
  padding: 0 1rem;
}
.bar {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
}
.bar a,
.tap {
  align-items: center;
  display: flex;
  min-height: 48px;
}
.bar a {
  text-decoration: none;
}
.brand {
  color: var(--ink);
  font-weight: 600;
  gap: 0.5rem;
  margin-right: auto;
}
nav a {
  border-bottom: 3px solid transparent;
  color: var(--muted);
}
nav a[aria-current='true'] {
  border-color: var(--link);
  color: var(--link);
  font-weight: 600;
}
nav .muted {
  margin-left: auto;
}
@media (max-width: 40rem) {
  nav .muted {
    display: none;
  }
  .bar {
    column-gap: 0.75rem;
    font-size: 0.9375rem;
  }
}

main {
  padding-block: 1rem 2rem;
}
main.narrow {
  max-width: 34rem;
}
main,
.stack,
.card,
.sheet,
.columns {
  align-content: start;
  display: grid;
  gap: 1rem;
}
.close {
  gap: 0.5rem;
}
@media (min-width: 48rem) {
  .columns {
    grid-template-columns: 1fr 1fr;
  }
}
.card {
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 1rem;
  gap: 0.75rem;
  padding: 1rem;
}
/* Rows that each lead somewhere. */
.list {
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 1rem;
  overflow: hidden;
}
.list li + li {
  border-top: 1px solid var(--line);
}
.list a {
  align-items: center;
  color: inherit;
  display: grid;
  gap: 0.75rem;
  grid-template-columns: 1fr auto;
  outline-offset: -3px;
  padding: 0.75rem 1rem;
  text-decoration: none;
}
.list a::after {
  border: solid var(--outline);
  border-width: 2px 2px 0 0;
  content: '';
  padding: 4px;
  rotate: 45deg;
}
.list a:is(:hover, :active) {
  background: var(--page);
}
.row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 0.75rem;
  justify-content: space-between;
}
.lines > li {
  border-top: 1px solid var(--line);
  padding: 0.625rem 0;
}
.lines > li:last-child {
  padding-bottom: 0;
}
.lines form {
  margin-top: 0.5rem;
}
dl {
  display: grid;
  gap: 0.5rem 1rem;
  grid-template-columns: repeat(auto-fill, minmax(max(8rem, 40%), 1fr));
}
dd {
  white-space: pre-line;
}
.whole {
  grid-column: 1 / -1;
}
@media (min-width: 48rem) {
  .entries dl {
    grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
  }
}
.filters {
  align-items: end;
  display: grid;
  gap: 0.75rem;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
}
details .filters {
  align-items: start;
}
summary {
  color: var(--link);
  cursor: pointer;
  padding-block: 0.7rem;
}
.actions,
.search {
  align-items: end;
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.search .field {
  flex: 1 1 10rem;
}
@media (max-width: 40rem) {
  .actions > * {
    flex: auto;
  }
}

.pill {
  background: var(--neutral);
  border-radius: 999px;
  display: inline-block;
  font-size: 0.875rem;
  padding: 0.125rem 0.75rem;
}
.banner {
  border-radius: 0.75rem;
  padding: 0.75rem 1rem;
}
.info {
  background: var(--info);
  color: var(--info-ink);
}
.success {
  background: var(--success);
  color: var(--success-ink);
}
.warning {
  background: var(--warning);
  color: var(--warning-ink);
}
.danger {
  background: var(--danger);
  color: var(--danger-ink);
}
.empty,
.welcome {
  display: grid;
  gap: 0.5rem;
  justify-items: center;
  padding: 1rem;
  text-align: center;
}
.disc {
  background: var(--neutral);
  border-radius: 50%;
  display: grid;
  padding: 20px;
}
.disc svg {
  fill: none;
  stroke: var(--muted);
  stroke-linejoin: round;
  stroke-width: 1.5;
  width: 40px;
}

.field {
  display: grid;
  gap: 0.25rem;
}
.field > label,
legend {
  font-weight: 600;
  padding: 0;
}
.required::after {
  color: var(--danger-ink);
  content: ' *' / '';
}
fieldset {
  border: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding: 0;
}
legend {
  margin-bottom: 0.25rem;
}
.choice {
  align-items: center;
  border: 1px solid var(--outline);
  border-radius: 0.75rem;
  cursor: pointer;
  display: flex;
  flex: auto;
  gap: 0.5rem;
  min-height: 48px;
  padding: 0.5rem 0.75rem;
}
.stacked .choice {
  flex-basis: 100%;
}
.choice:has([type='radio']:checked) {
  background: var(--info);
  border-color: var(--link);
  color: var(--info-ink);
}
.choice input {
  accent-color: #2563eb;
  flex: none;
  height: 1.25rem;
  width: 1.25rem;
}
.field > :is(input, select, textarea) {
  background: var(--card);
  border: 1px solid var(--outline);
  border-radius: 0.75rem;
  color: var(--ink);
  font: inherit;
  min-height: 48px;
  padding: 0.6875rem 0.75rem;
  width: 100%;
}
.field > [aria-invalid] {
  border: 2px solid var(--danger-ink);
}
::placeholder {
  color: var(--muted);
}
.problem {
  color: var(--danger-ink);
  font-weight: 600;
}

button,
.button,
::file-selector-button {
  background: #2563eb;
  border: 0;
  border-radius: 0.75rem;
  color: #fff;
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  padding: 0.75rem 1.25rem;
  text-align: center;
  text-decoration: none;
}
:is(button, .button):is(:hover, :active) {
  filter: brightness(0.92);
}
.secondary,
::file-selector-button {
  background: var(--info);
  color: var(--info-ink);
}
.destructive {
  background: #dc2626;
}
.plain {
  background: none;
  color: var(--link);
  font-weight: 400;
  padding-inline: 0;
}

.sheet {
  --link: #fff;
  --danger-ink: #fecaca;
  background: var(--sheet);
  border-radius: 2rem 2rem 1rem 1rem;
  color: #fff;
  gap: 0.75rem;
  padding: 1.5rem;
}
.sheet button {
  background: #99f6e4;
  color: #134e4a;
  margin-top: 0.5rem;
}
