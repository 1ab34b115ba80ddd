* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  /* Keeps a focused control clear of the sticky Send button. */
  scroll-padding-bottom: 5rem;
}
body {
  --radius: 16px;
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
  max-width: 30rem;
  margin: auto;
  padding: 20px 16px 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}
main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  flex: 1;
}
a {
  color: inherit;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}
header,
footer,
.hint,
.countdown {
  text-align: center;
  text-wrap: balance;
}
header p,
h1 span,
footer,
.hint,
time,
.card p:first-child {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
h1 {
  margin-bottom: 4px;
  font-size: min(1.875rem, 11vw);
  line-height: 1.25;
}
h1 span {
  display: block;
}
header .plate {
  display: inline-block;
  margin-bottom: 6px;
  padding: 0 8px;
  border: 1.5px solid;
  border-radius: 5px;
  font-weight: 700;
  letter-spacing: 0.08em;
}
svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.disc {
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: currentColor;
  stroke: #fff;
}
.card,
label {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}
.button {
  display: block;
  width: 100%;
  padding: 15px;
  border: 1px solid transparent;
  border-radius: calc(var(--radius) * 2);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.125rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.97);
}
.button:disabled {
  opacity: 0.45;
}
footer a,
.hint a {
  display: inline-block;
  padding: 13px 6px;
}
footer p {
  margin-top: -6px;
}
[aria-current] {
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}
.prose h2 {
  margin-top: 24px;
  font-size: 1.25rem;
}
.prose ul {
  padding-left: 20px;
}
.prose p,
.prose li {
  margin-top: 8px;
}
@media (prefers-reduced-motion: no-preference) {
  label,
  .button {
    transition: transform 0.1s;
  }
  #waiting::before {
    animation: pulse 1s infinite alternate;
  }
  @keyframes pulse {
    to {
      opacity: 0.2;
    }
  }
}
