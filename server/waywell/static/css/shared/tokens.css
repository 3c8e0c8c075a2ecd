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
