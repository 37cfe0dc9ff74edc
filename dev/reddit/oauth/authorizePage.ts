import type { LoginSummary } from '../data/loginStore';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { max-width: 26rem; margin: 0 auto; padding: 1.5rem 1rem; }
  h1 { margin: 0; font-size: 1.4rem; }
  p, small { color: light-dark(#565d68, #aab1bc); }
  form { display: grid; gap: 0.5rem; }
  button { min-height: 44px; padding: 0.6rem 0.9rem; border: 1px solid light-dark(#d3d7de, #454b55); border-radius: 0.6rem;
    background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
  button[name='login'] { text-align: start; }
  button:hover { background: light-dark(#f1f3f6, #262a31); }
  small { display: block; font-weight: 400; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Reddit simulator</title>
<style>${STYLE}</style>
<main><h1>Reddit simulator</h1>${content}</main>
</html>`;
}

function renderLoginButton({ id, description }: LoginSummary): string {
  const label = escapeHtml(id);
  return `<button name="login" value="${label}" aria-label="${label}">${label}<small>${escapeHtml(description)}</small></button>`;
}

export function renderAuthorizePage(logins: LoginSummary[]): string {
  return renderPage(`<p>Pacelight asks to read and edit your ads. Choose a test login to allow it.</p>
<form method="post">${logins.map(renderLoginButton).join('\n')}<button name="decline">Decline</button></form>`);
}

export function renderInvalidRequestPage(parameterNames: string[]): string {
  return renderPage(`<p>Missing or invalid parameters: ${escapeHtml(parameterNames.join(', '))}.</p>`);
}
