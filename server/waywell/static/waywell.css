/* The colours repeat src/theme/tokens.ts; tests/test_templating.py compares them. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --raised: #ffffff;
  --muted: #f2f2f5;
  --divider: #e4e4ea;
  --outline: #7a7a88;
  --scrim: #00000080;
  --heading: #16181c;
  --body: #383841;
  --secondary: #4f505b;
  --link: #0950bd;
  --star: #b26a00;
  --primary: #0950bd;
  --on-primary: #ffffff;
  --inverse: #16181c;
  --on-inverse: #ffffff;
  --hero-start: #0950bd;
  --hero-end: #073c8b;
  --on-hero: #ffffff;
  --info: #073c8b;
  --info-tint: #e3f0fd;
  --positive: #0b5d2a;
  --positive-tint: #e6f4eb;
  --warning: #6b4700;
  --warning-tint: #fff4d1;
  --negative: #9b1416;
  --negative-tint: #fce9e9;
  --neutral: #383841;
  --neutral-tint: #ebebef;
  --tile-blue: #e3f0fd;
  --tile-orange: #fff0de;
  --tile-purple: #f0eafc;
  --tile-green: #ecfadf;
  --tile-pink: #fde9f0;
  --tile-teal: #dff5f3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111317;
    --raised: #1b1e24;
    --muted: #272a32;
    --divider: #32353e;
    --outline: #8d8f9c;
    --scrim: #000000b3;
    --heading: #f4f5f7;
    --body: #dddee4;
    --secondary: #b9bbc6;
    --link: #93c0ff;
    --star: #f5bc4f;
    --primary: #93c0ff;
    --on-primary: #06214a;
    --inverse: #f4f5f7;
    --on-inverse: #16181c;
    --hero-start: #0b3a82;
    --hero-end: #082653;
    --on-hero: #ffffff;
    --info: #b5d4ff;
    --info-tint: #152c4d;
    --positive: #93e0ae;
    --positive-tint: #12301f;
    --warning: #f7d483;
    --warning-tint: #382b0c;
    --negative: #ffb1ae;
    --negative-tint: #43191a;
    --neutral: #dddee4;
    --neutral-tint: #30333c;
    --tile-blue: #1a2d47;
    --tile-orange: #3b2c1a;
    --tile-purple: #2d2547;
    --tile-green: #22341b;
    --tile-pink: #3e2130;
    --tile-teal: #153433;
  }
}

@font-face {
  font-family: 'Pretendard Std';
  font-weight: 45 920;
  font-display: swap;
  src: url('fonts/PretendardStdVariable.woff2') format('woff2');
}

/* Elements */

*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--body);
  font:
    1rem/1.5 'Pretendard Std',
    system-ui,
    sans-serif;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
h4 {
  color: var(--heading);
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.35;
}

h1 {
  font-size: clamp(1.625rem, 1.3rem + 1.2vw, 2rem);
  font-weight: 700;
}

h2 {
  font-size: 1.25rem;
}

h3,
h4 {
  font-size: 1rem;
}

a {
  color: var(--link);
  text-underline-offset: 0.2em;
}

strong {
  color: var(--heading);
  font-weight: 600;
}

code {
  padding: 0.1em 0.35em;
  border-radius: 4px;
  background: var(--muted);
  font:
    0.9em ui-monospace,
    monospace;
}

img,
video {
  display: block;
  max-width: 100%;
}

fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
}

summary {
  cursor: pointer;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: none;
}

/* Layout */

.page {
  width: 100%;
  max-width: 70rem;
  margin-inline: auto;
  padding-inline: 1.25rem;
}

.reading {
  max-width: 42.5rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  --gap: 1rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap);
  --gap: 0.5rem;
}

.row--spread {
  justify-content: space-between;
  --gap: 0.5rem 1rem;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 1rem;
}

.gap-xs {
  --gap: 0.25rem;
}

.gap-sm {
  --gap: 0.5rem;
}

.gap-lg {
  --gap: 2rem;
}

.plain-list,
.divided-list {
  padding: 0;
  list-style: none;
}

.divided-list > * {
  padding-block: 1rem;
}

.divided-list > * + * {
  border-top: 1px solid var(--divider);
}

.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link:focus {
  position: absolute;
  top: 0.5rem;
  left: 0.5rem;
  z-index: 10;
  padding: 0.75rem 1rem;
  border-radius: 8px;
  background: var(--raised);
  font-weight: 600;
}

/* Tones: each sets a text colour and the tint behind it */

.tone-info {
  --tone: var(--info);
  --tint: var(--info-tint);
}

.tone-positive {
  --tone: var(--positive);
  --tint: var(--positive-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}

.tone-negative {
  --tone: var(--negative);
  --tint: var(--negative-tint);
}

.tone-neutral {
  --tone: var(--neutral);
  --tint: var(--neutral-tint);
}

.category-lodging {
  --tint: var(--tile-blue);
}

.category-food_drink {
  --tint: var(--tile-orange);
}

.category-outing {
  --tint: var(--tile-purple);
}

.category-transport {
  --tint: var(--tile-green);
}

.category-shop {
  --tint: var(--tile-pink);
}

.category-service {
  --tint: var(--tile-teal);
}

/* Components */

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
  vertical-align: -0.25em;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 0.2em;
  min-height: 2.75rem;
  color: inherit;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
  white-space: nowrap;
}

.hero {
  background: linear-gradient(160deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}

.hero :focus-visible {
  outline-color: var(--on-hero);
}

.card {
  padding: clamp(1rem, 3vw, 1.5rem);
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--raised);
}

.icon-tile {
  display: grid;
  flex: none;
  width: 3rem;
  height: 3rem;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone, var(--heading));
  font-size: 1.2rem;
  place-items: center;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-width: 2.75rem;
  min-height: 2.75rem;
  padding: 0.5rem 1.125rem;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: break-word;
  cursor: pointer;
}

.button:hover {
  box-shadow: inset 0 0 0 100vmax #8888881f;
}

.button:active {
  opacity: 0.7;
}

.button--secondary {
  background: var(--neutral-tint);
  color: var(--heading);
}

.button--danger {
  background: var(--negative-tint);
  color: var(--negative);
}

.button--text {
  padding-inline: 0.75rem;
  background: none;
  color: var(--link);
}

.button--large {
  min-height: 3.5rem;
  padding-inline: 1.5rem;
  font-size: 1.125rem;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.75rem;
  padding: 0.375rem 1rem;
  border: 1px solid var(--outline);
  border-radius: 1.375rem;
  color: var(--heading);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.chip[aria-current],
.chip:has(:checked) {
  border-color: var(--inverse);
  background: var(--inverse);
  color: var(--on-inverse);
}

.chip:has(:focus-visible) {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.1875rem 0.5rem;
  border-radius: 6px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: break-word;
}

.notice {
  display: flex;
  gap: 0.75rem;
  padding: 0.875rem 1rem;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
}

.notice > .icon {
  margin-top: 0.125em;
}

.notice > div {
  flex: 1;
  min-width: 0;
}

.notice :is(a, strong) {
  color: inherit;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.5rem;
  max-width: 28rem;
  margin-inline: auto;
  padding-block: 2.5rem;
  text-align: center;
}

.empty-state .icon-tile {
  width: 5.5rem;
  height: 5.5rem;
  margin-bottom: 0.75rem;
  border-radius: 50%;
  font-size: 2.1rem;
}

.empty-state .button {
  margin-top: 0.75rem;
}

.pager {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.5rem;
}

.prose {
  font-size: 1.0625rem;
  line-height: 1.65;
}

.prose > * + * {
  margin-top: 1em;
}

.prose :is(h2, h3) {
  margin-top: 1.6em;
}

.prose blockquote {
  padding-left: 1rem;
  border-left: 3px solid var(--outline);
}

.prose pre {
  white-space: pre-wrap;
}

/* Forms */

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

@media (forced-colors: active) {
  .badge,
  .notice {
    border: 1px solid;
  }

  .chip[aria-current],
  .chip:has(:checked) {
    border-width: 3px;
  }
}
