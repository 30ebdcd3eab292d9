/** The app's design tokens. System fonts, so that a page is one request. */
export const PUBLIC_PAGE_STYLES = `
:root { color-scheme: dark; }
* { box-sizing: border-box; }
body {
  margin: 0; min-height: 100vh; color: #c9c6cf; overflow-wrap: anywhere;
  background: radial-gradient(640px 320px at 50% 0, rgba(255,107,53,.16), transparent) no-repeat #121216;
  font: 17px/1.55 Outfit, system-ui, sans-serif;
}
header, main { max-width: 680px; margin: 0 auto; padding: 24px 20px; }
main { padding-bottom: 72px; }
header, h1, h2 { color: #f3efe8; font-family: 'DM Serif Display', Georgia, serif; font-weight: 400; }
header { font-size: 24px; }
header::before {
  content: ''; display: inline-block; width: 12px; height: 12px; margin-right: 10px;
  border-radius: 50%; background: #ff6b35; box-shadow: 0 0 16px #ff6b35;
}
h1 { margin: 0 0 16px; font-size: 40px; line-height: 1.1; }
h2 { margin: 32px 0 8px; font-size: 24px; line-height: 1.2; }
p { margin: 0 0 12px; }
a { color: #ff6b35; }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 40px; }
nav a { padding: 10px 16px; border-radius: 22px; background: #24242e; color: #f3efe8; font-size: 15px; text-decoration: none; }
nav a[aria-current] { background: #f3efe8; color: #160a04; }
.label, dt { font: 12px/1.4 'Space Mono', ui-monospace, monospace; letter-spacing: .9px; text-transform: uppercase; }
.label { color: #f0b65a; }
dt, .muted { color: #9c99a6; }
dd { margin: 2px 0 16px; color: #f3efe8; }
.card { margin: 24px 0; padding: 20px; border: 1px solid rgba(255,255,255,.08); border-radius: 16px; background: #1c1c23; }
.error { color: #f0858a; }
.success { color: #6ee7a0; }
label { display: block; margin: 16px 0 6px; font-size: 15px; }
input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
input { border: 1.5px solid rgba(255,255,255,.08); border-radius: 12px; background: #212129; color: #f3efe8; }
input:focus { border-color: #ff6b35; outline: none; }
button { margin-top: 20px; border: 0; border-radius: 26px; background: #ff6b35; color: #160a04; font-weight: 600; cursor: pointer; }
`;
