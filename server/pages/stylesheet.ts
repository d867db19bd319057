/** Inlined in every page. The content security policy allows it by its hash. */
export const STYLESHEET = `
:root { color-scheme: light dark; --ground: #f5f4ef; --card: #fff; --ink: #14211e; --muted: #5a6763; --brand: #0b5d55; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0e1514; --card: #18211f; --ink: #ecf1ef; --muted: #9aa9a4; --brand: #5fd0c0; }
}
* { box-sizing: border-box; }
body {
  max-width: 42rem; margin: 0 auto; padding: 0.5rem 1rem 2rem; background: var(--ground); color: var(--ink);
  font: 1rem/1.7 'IBM Plex Sans Arabic', system-ui, sans-serif; overflow-wrap: anywhere;
}
nav { display: flex; align-items: center; justify-content: space-between; gap: 1rem; }
nav b { font-size: 1.25rem; color: var(--brand); }
nav a, footer a, .source a { display: inline-block; padding-block: 0.6rem; }
footer { text-align: center; }
main { margin-top: 0.5rem; padding: 1.25rem; border-radius: 1rem; background: var(--card); }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.4; }
h2 { margin: 1.75rem 0 0; font-size: 1.125rem; color: var(--brand); }
p { margin: 0.75rem 0 0; }
a { color: var(--brand); }
label { display: block; margin: 1.25rem 0 0.25rem; font-weight: 600; }
input, button, .button { width: 100%; min-height: 3rem; padding: 0 0.875rem; border-radius: 0.75rem; font: inherit; }
input { border: 1px solid var(--muted); background: var(--ground); color: inherit; }
button, .button { margin-top: 1rem; border: 0; background: var(--brand); color: var(--card); font-weight: 600; cursor: pointer; }
button:active, .button:active { opacity: 0.8; }
.button { display: grid; place-items: center; text-decoration: none; }
small { display: inline-block; color: var(--muted); }
.standing { display: inline-block; margin-inline-end: 0.5rem; padding: 0 0.5rem; border: 1px solid; border-radius: 0.5rem; }
.official { color: var(--brand); }
.reported { border-style: dashed; color: var(--muted); }
.denied { background: var(--ink); color: var(--card); }
.source { margin: 0.25rem 0 0; }
.source small { display: block; margin-top: -0.5rem; }
.stores { display: flex; justify-content: center; gap: 2rem; line-height: 2.75rem; }
[role='alert'] { padding-inline-start: 0.75rem; border-inline-start: 4px solid var(--brand); font-weight: 600; }
`;
