@import './fonts.css';

:root {
  color-scheme: light dark;
  /* The app's text classes are in rem. */
  font-size: calc(16px * var(--font-scale));
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

body {
  background: var(--color-background);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* Libraries size text in px, which a phone scales too. It does not scale icons. */
[dir='auto']:not([class*=' text-'], [style*='MaterialDesignIcons']) {
  zoom: var(--font-scale);
}

/* Under Yoga, text wraps at its parent's width, shrinks only if told to, and then without limit. */
:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
  flex-shrink: 0;
}

/* A phone draws no focus ring around a field, or a heading that takes screen-reader focus. */
input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

/* react-native-safe-area-context measures the padding of an element that is styled with env(). */
[style*='safe-area-inset-top'] {
  padding: var(--safe-area-insets) !important;
}
