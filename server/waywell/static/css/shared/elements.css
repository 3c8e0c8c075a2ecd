/* The typeface, and the defaults of HTML elements. */

@font-face {
  font-family: 'Pretendard Std';
  font-weight: 45 920;
  font-display: swap;
  src: url('../../fonts/PretendardStdVariable.woff2') format('woff2');
}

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

/* Large text on a phone. At this width, every stylesheet stacks its rows and drops decoration. */
@media (width < 17.5rem) {
  h1 {
    font-size: 1.25rem;
  }

  h2 {
    font-size: 1.125rem;
  }

  ul,
  ol {
    padding-left: 1.25em;
  }
}
