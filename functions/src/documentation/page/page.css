:root {
  --background: #eceff4;
  --card: #ffffff;
  --header: #b2dfdb;
  --text: #222222;
  --secondary-text: #5b6470;
  --primary: #006f83;
  --divider: #dde2ea;
  --ink: #1f2a56;
  --success: #1b6e3c;
  --success-background: #e8f5e9;
  --danger: #b3261e;
  --danger-background: #fdecea;
  --warning: #6b4a00;
  --warning-background: #fffbe6;
  --font: 'Hiragino Sans', 'BIZ UDPGothic', 'Yu Gothic', 'Noto Sans CJK JP', sans-serif;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 16px/1.6 var(--font);
}
main {
  max-width: 1040px;
  margin: 0 auto;
  padding-bottom: 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  padding: 12px 20px;
  background: var(--header);
  color: var(--ink);
}
.page-header h1 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0;
  font-size: 22px;
}
.page-header img {
  width: 44px;
}
#sign-out {
  min-height: 44px;
  margin-left: 12px;
  padding: 0 18px;
  border: 0;
  border-radius: 22px;
  background: var(--card);
  color: var(--primary);
  font: bold 15px var(--font);
  cursor: pointer;
}

#sign-in-dialog {
  width: 440px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  color: inherit;
  box-shadow: 0 4px 24px #1f2a5633;
}
#sign-in-dialog::backdrop {
  background: #eceff4cc;
}
#sign-in-dialog img {
  display: block;
  width: 100%;
  background: var(--header);
}
#sign-in-form {
  display: grid;
  gap: 12px;
  padding: 20px 24px;
}
#sign-in-form h2 {
  margin: 0;
}
#sign-in-form p,
#sign-in-form a {
  margin: 0;
  color: var(--secondary-text);
  font-size: 14px;
}
#sign-in-form label {
  font-weight: bold;
}
#sign-in-form input {
  width: 100%;
  height: 48px;
  padding: 0 12px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  font: 17px var(--font);
}
#sign-in-form #sign-in-error {
  color: var(--danger);
  font-weight: bold;
}
#sign-in-error:empty {
  display: none;
}
#sign-in-button {
  height: 56px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--card);
  font: bold 18px var(--font);
  cursor: pointer;
}
#sign-in-button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.instructions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 40px;
  margin: 20px;
  padding: 14px 20px 14px 40px;
  border-radius: 16px;
  background: var(--card);
  font-weight: bold;
}
.instructions ::marker {
  color: var(--primary);
}

.result {
  margin-bottom: 16px;
  padding: 14px 18px;
  border-radius: 12px;
  font-size: 16px;
}
.result.success {
  background: var(--success-background);
  color: var(--success);
}
.result.failure {
  background: var(--danger-background);
  color: var(--danger);
}
.result ul {
  max-height: 320px;
  margin: 8px 0 0;
  overflow: auto;
  color: var(--text);
}
.result a {
  display: inline-block;
  margin-left: 16px;
  padding: 10px 20px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--card);
  font-weight: bold;
  text-decoration: none;
}
