:root {
  --radius-small: 8px;
  --radius-field: 12px;
  --radius-card: 20px;
  --radius-large: 24px;
  --radius-round: 999px;
  --shadow-card: 0 2px 6px rgb(0 0 0 / 6%);
  --shadow-raised: 0 6px 16px rgb(0 0 0 / 12%);
  --font-small: 0.75rem;
  --font-caption: 0.8125rem;
  --font-control: 0.875rem;
  --font-body: 0.9375rem;
  --font-section: 1.0625rem;
  --font-title: 1.375rem;
  --font-figure: 1.75rem;
  --control-height: 44px;
  --control-height-small: 34px;
}

@media (pointer: coarse) {
  :root {
    --control-height: 48px;
    --control-height-small: 44px;
  }
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  min-height: 100dvh;
  color: var(--text);
  background: linear-gradient(var(--page-glow), var(--page) 360px) no-repeat var(--page);
  font:
    400 var(--font-body) / 1.4 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

h1 {
  font-size: var(--font-figure);
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.4px;
}

h2 {
  font-size: var(--font-section);
  font-weight: 700;
}

h3 {
  font-size: var(--font-body);
  font-weight: 700;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
  text-underline-offset: 3px;
}

a:hover,
p a {
  text-decoration: underline;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

svg {
  flex: none;
}

img {
  max-width: 100%;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[data-tone='neutral'] {
  --tone: var(--neutral);
  --tone-tint: var(--neutral-tint);
}

[data-tone='primary'] {
  --tone: var(--primary);
  --tone-tint: var(--primary-tint);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

[data-tone='danger'] {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

[data-tone='info'] {
  --tone: var(--info);
  --tone-tint: var(--info-tint);
}

.muted {
  color: var(--muted);
}

.caption {
  color: var(--muted);
  font-size: var(--font-caption);
  font-weight: 400;
}

.capitals {
  color: var(--muted);
  font-size: var(--font-small);
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.nowrap {
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
