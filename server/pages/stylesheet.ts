/**
 * Inlined in every page. The content security policy allows it by its hash.
 * Spacing is in pixels, so that larger text does not also widen the gutters.
 */
export const STYLESHEET = `
:root {
  color-scheme: light dark; --background: #f5f4ef; --card: #fff; --border: #e1e0d8; --text: #14211e; --muted: #5a6763;
  --brand: #0b5d55; --critical: #7a1f5c; --warning: #7a4a00;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1514; --card: #18211f; --border: #293532; --text: #ecf1ef; --muted: #9aa9a4;
    --brand: #5fd0c0; --critical: #f0a3d4; --warning: #f2c36b;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 42rem; margin: 0 auto; padding: 8px 16px 32px; background: var(--background); color: var(--text);
  font: 1rem/1.7 'IBM Plex Sans Arabic', system-ui, sans-serif; overflow-wrap: anywhere;
}
main, section, form { display: grid; gap: 12px; }
main { margin-block: 16px; }
section, form { gap: 8px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
h1 { font-size: calc(8px + 0.875rem); line-height: 1.55; }
h2 { font-size: 1rem; color: var(--brand); }
a { display: inline-flex; align-items: center; min-width: 44px; min-height: 44px; color: var(--brand); }
small { color: var(--muted); }
nav, .row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 12px; }
nav b { display: flex; align-items: center; gap: 8px; font-size: calc(12px + 0.375rem); color: var(--brand); }
nav img { border-radius: 8px; }
.centered { text-align: center; }
label, [role='alert'] { font-weight: 600; }
[role='alert'] { color: var(--critical); }
input, button, .button { width: 100%; min-height: 50px; padding: 8px 12px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--muted); background: var(--card); color: inherit; }
input[aria-invalid] { border: 2px solid var(--critical); }
button, .button { margin-top: 4px; border: 0; background: var(--brand); color: var(--card); font-weight: 600; cursor: pointer; }
button:active, .button:active { opacity: 0.8; }
.button { justify-content: center; text-align: center; text-decoration: none; }
.destructive { background: var(--critical); }
.standing { padding: 0 8px; border: 1px solid; border-radius: 8px; font-size: 0.875rem; }
.official { color: var(--brand); }
.reported { border-style: dashed; color: var(--muted); }
.denied { border-color: var(--warning); background: var(--warning); color: var(--card); }
.state { gap: 0; border-color: var(--warning); color: var(--warning); font-weight: 600; }
.source { display: grid; padding-top: 8px; border-top: 1px solid var(--border); }
footer.row, .stores { justify-content: space-evenly; }
`;
