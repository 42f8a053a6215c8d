:root {
  color-scheme: light dark;
  --gradient: linear-gradient(90deg, #166cb5, #0a7bb8);
  --background: #f5f7fa;
  --surface: #ffffff;
  --surface-muted: #f0f4f8;
  --text-primary: #111827;
  --text-body: #374151;
  --control-border: #898f9a;
  --primary: #166cb5;
  --destructive: #c93939;
  --error: #c93939;
  --warning: #92400e;
  --warning-container: #fffbeb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient: linear-gradient(90deg, #14568f, #0c6a9e);
    --background: #0b1420;
    --surface: #162232;
    --surface-muted: #213044;
    --text-primary: #eef3f9;
    --text-body: #cbd5e1;
    --control-border: #71829a;
    --primary: #74bdf7;
    --destructive: #b93232;
    --error: #fca5a5;
    --warning: #fcd779;
    --warning-container: #352e1a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-body);
  font:
    1rem/1.55 ui-rounded,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

.column {
  max-width: 44rem;
  margin: 0 auto;
  padding: 0 16px;
}

header {
  padding: 28px 0 56px;
  background: var(--gradient);
  color: #ffffff;
}

.brand {
  margin: 0;
  font-weight: 700;
}

h1 {
  margin: 4px 0 0;
  font-size: 1.6rem;
  line-height: 1.2;
}

h2 {
  margin: 28px 0 0;
  color: var(--text-primary);
  font-size: 1.125rem;
  line-height: 1.3;
}

p,
ul {
  margin: 10px 0 0;
}

ul {
  padding-left: 20px;
}

a {
  color: var(--primary);
}

.card {
  margin-top: -32px;
  padding: clamp(20px, 5vw, 36px);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}

.card > :first-child {
  margin-top: 0;
}

.notice {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-container);
  color: var(--warning);
}

label {
  display: block;
  margin: 20px 0 8px;
  color: var(--text-primary);
  font-size: 0.9rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--control-border);
  background: var(--surface);
  color: var(--text-primary);
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.error {
  color: var(--error);
  font-size: 0.9rem;
}

button {
  margin-top: 16px;
  border: 0;
  background: var(--gradient);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.destructive {
  background: var(--destructive);
}

.secondary {
  margin-top: 12px;
  background: var(--surface-muted);
  color: var(--text-primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 16px 0 32px;
}

nav a {
  padding: 12px;
  font-size: 0.9rem;
}

nav a[aria-current] {
  color: var(--text-body);
  font-weight: 600;
  text-decoration: none;
}
