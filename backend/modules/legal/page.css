:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #fff;
  --text: #1f2937;
  --muted: #5b6472;
  --divider: #e5e7eb;
  --accent: #047857;
  --hero: linear-gradient(160deg, #047857, #065f46);
  --on-hero: #fff;
  --glass: rgb(0 0 0 / 20%);
  --on-current: #065f46;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1220;
    --card: #162032;
    --text: #f3f4f6;
    --muted: #a7b0c0;
    --divider: #28354b;
    --accent: #34d399;
    --hero: linear-gradient(160deg, #065f46, #05382d);
  }
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header,
main,
footer {
  padding-inline: max(1rem, 50% - 22rem);
}

header {
  padding-block: 1rem 3.5rem;
  border-radius: 0 0 1.75rem 1.75rem;
  background: var(--hero);
  color: var(--on-hero);
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.masthead strong {
  font-size: 1.375rem;
  letter-spacing: -0.02em;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 1.25rem;
}

header a {
  padding: 0.625rem 1rem;
  border-radius: 2rem;
  background: var(--glass);
  color: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.5rem;
  text-decoration: none;
}

header a:is([aria-current], :hover, :active) {
  background: var(--on-hero);
  color: var(--on-current);
}

h1 {
  margin: 1.75rem 0 0.5rem;
  font-size: clamp(1.625rem, 7.5vw, 2.5rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

main {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  margin-top: -2rem;
}

section {
  padding: 1.25rem;
  border: 1px solid var(--divider);
  border-radius: 1rem;
  background: var(--card);
}

h2 {
  margin: 0;
  font-size: 1.125rem;
  line-height: 1.35;
}

p,
li {
  margin: 0.5rem 0 0;
}

ul,
ol {
  margin: 0;
  padding-left: 1.375rem;
}

::marker,
footer a {
  color: var(--accent);
  font-weight: 700;
}

footer {
  padding-block: 1.5rem 2.5rem;
  color: var(--muted);
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 0.625rem;
}
