import { html } from './html';

/** The app's colours with system fonts, so that a page makes no request of its own. */
export const PAGE_STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f7f4ed;
    --surface: #ffffff;
    --border: #e0dacb;
    --text: #14161c;
    --text-muted: #5d616b;
    --primary: #12315a;
    --on-primary: #ffffff;
    --accent: #c39527;
    --link: #7a5e12;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1326;
      --surface: #15213b;
      --border: #26375a;
      --text: #f4f3ef;
      --text-muted: #a3adc2;
      --primary: #e6c66e;
      --on-primary: #0b1326;
      --accent: #e6c66e;
      --link: #e6c66e;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      1.0625rem/1.6 system-ui,
      'Segoe UI',
      'Noto Sans Arabic',
      sans-serif;
    overflow-wrap: anywhere;
  }
  body:lang(ar) {
    line-height: 1.85;
  }
  a {
    color: var(--link);
  }
  .column {
    max-width: 44rem;
    margin-inline: auto;
    padding-inline: 1rem;
  }
  header {
    position: relative;
    padding-block: 1rem 4rem;
    background: linear-gradient(160deg, #0b1528, #1d4273);
    color: #ffffff;
  }
  header .column,
  main {
    position: relative;
  }
  .lattice {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0.11;
  }
  header nav {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .brand {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    font-size: 1.25rem;
    font-weight: 600;
  }
  .language,
  .button,
  footer a {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 44px;
  }
  .language {
    padding-inline: 1rem;
    border: 1px solid #ffffff38;
    border-radius: 22px;
    background: #ffffff1a;
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }
  h1 {
    margin-block: 2rem 0;
    font-size: clamp(1.625rem, 6vw, 2.5rem);
    font-weight: 600;
    line-height: 1.45;
  }
  article {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 0.875rem;
    margin-top: -2.25rem;
    padding: clamp(1rem, 4vw, 2rem);
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--surface);
  }
  article > * {
    margin: 0;
  }
  article > h2 {
    margin-top: 1rem;
    padding-inline-start: 0.625rem;
    border-inline-start: 3px solid var(--accent);
    font-size: 1.25rem;
    line-height: 1.4;
  }
  ul {
    padding-inline-start: 1.25rem;
  }
  li + li {
    margin-top: 0.5rem;
  }
  li::marker {
    color: var(--accent);
  }
  img,
  video,
  audio {
    display: block;
    width: 100%;
  }
  img,
  video {
    max-height: 80vh;
    border-radius: 14px;
    background: #0b1326;
    object-fit: contain;
  }
  .meta {
    color: var(--text-muted);
    font-size: 0.9375rem;
  }
  .text {
    white-space: pre-line;
  }
  .button {
    padding: 0.75rem 1.5rem;
    border-radius: 14px;
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 600;
    text-decoration: none;
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    column-gap: 1.5rem;
    padding-block: 1rem 2rem;
    font-size: 0.9375rem;
  }
  footer a {
    color: var(--text-muted);
  }
</style>`;
