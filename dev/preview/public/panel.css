.preview {
  --accent: #006f83;
  --muted: #5b6470;
  --line: #dde2ea;
  box-sizing: border-box;
  position: fixed;
  inset: 0;
  overflow: auto;
  display: flex;
  justify-content: safe center;
  align-items: safe center;
  gap: 40px;
  padding: 20px;
  background: linear-gradient(135deg, #dff1ef, #e4e4f7);
  color: #222;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.frame {
  flex: none;
  max-height: calc(100vh - 64px);
  overflow: hidden;
  border: 12px solid #171b26;
  border-radius: 52px;
  background: #171b26;
  box-shadow: 0 24px 60px #1f2a5650;
}
.frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  align-content: start;
  gap: 14px;
  flex: 0 1 680px;
  min-width: 290px;
  max-height: 100%;
  overflow: auto;
}
.panel header {
  grid-column: 1 / -1;
}
.panel header .row {
  justify-content: start;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: white;
}
.panel h1 {
  margin: 0;
  color: #1f2a56;
  font-size: 24px;
}
.panel h2 {
  margin: 0;
  color: var(--accent);
  font-size: 15px;
}
.panel p,
.panel small {
  display: block;
  margin: 0;
  color: var(--muted);
  font-size: 13px;
}
.panel header p {
  margin: 2px 0 10px;
}
.panel [role='alert'] {
  color: #b3261e;
  overflow-wrap: anywhere;
}
.panel .row,
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}
.panel .row span {
  flex: 1;
}
.panel .message {
  padding: 8px 12px;
  border-radius: 12px;
  background: #eceff4;
}
.panel button,
.panel select {
  padding: 6px 12px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: white;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button {
  color: var(--accent);
  font-weight: 600;
}
.panel button:active {
  opacity: 0.7;
}
.panel button.primary,
.panel button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: white;
}
.panel select,
.panel [type='range'] {
  box-sizing: border-box;
  width: 56%;
}
.panel input {
  accent-color: var(--accent);
}
.panel [type='checkbox'] {
  width: 20px;
  height: 20px;
}
