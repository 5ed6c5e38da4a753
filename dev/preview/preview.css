:root {
  color-scheme: dark;
  background: var(--page);
}

html,
body,
#root {
  height: 100%;
}

#root {
  display: flex;
}

/* Phones draw overlay scroll indicators, which take no width. */
* {
  scrollbar-width: none;
}

/* Text fields show their focus with their own border. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: var(--white) !important;
}

.preview-desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
}

.preview-desktop iframe {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid var(--raised);
  border-radius: 32px;
  background: var(--page);
  outline: 1px solid var(--line);
}

.preview-desktop .preview-panel {
  width: 300px;
  height: min(844px, 100vh - 48px);
  padding: 8px 0;
  overflow-y: auto;
}

/* A desktop window that was narrowed after loading. */
@media (width < 780px) {
  .preview-desktop {
    display: block;
  }

  .preview-desktop iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .preview-desktop .preview-panel {
    width: auto;
    height: auto;
    padding: 20px;
  }
}

.preview-drawer,
.preview-panel {
  color: var(--primary);
  font:
    14px/20px system-ui,
    sans-serif;
}

.preview-drawer {
  position: absolute;
  inset: 100% 0 auto;
}

.preview-drawer summary {
  padding: 14px 20px;
  background: var(--raised);
  cursor: pointer;
}

.preview-panel {
  display: grid;
  align-content: start;
  gap: 28px;
  padding: 20px;
}

.preview-panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.preview-panel :is(form, section) {
  display: grid;
  gap: 8px;
}

.preview-panel h1 {
  font-size: 18px;
  font-weight: 700;
}

.preview-panel :is(h2, p) {
  color: var(--secondary);
  font-size: 12px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.preview-panel h2 {
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.preview-panel :is(button, ul) {
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
}

.preview-panel button {
  min-height: 48px;
  background: var(--raised);
  font-weight: 600;
}

.preview-panel button:hover {
  border-color: var(--accent);
}

.preview-panel li {
  padding: 12px 16px;
}

.preview-panel li + li {
  border-top: 1px solid var(--line);
}

.preview-panel label {
  display: flex;
  justify-content: space-between;
  cursor: pointer;
}

.preview-panel input {
  width: 36px;
  height: 20px;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, var(--white) 7px, transparent 8px) left / 20px no-repeat var(--outline);
  cursor: inherit;
}

.preview-panel input:checked {
  background-color: var(--accent);
  background-position: right;
}

/* As on a phone, a covered screen keeps its layout: FlashList renders every row that measures 0. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
