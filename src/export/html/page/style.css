:root {
  color-scheme: dark;
  --ground: #161616;
  --raised: #242424;
  --line: #333333;
  --text: #ededed;
  --muted: #a0a0a0;
  --done: #46c37b;
  --side: max(16px, calc(50vw - 660px));
  scroll-padding-top: 72px;
  -webkit-text-size-adjust: 100%;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
body:not(.live) .scripted,
.clean .drawings {
  display: none !important;
}
/* For viewers that run no script. */
.bar:has(#drawings:not(:checked)) ~ main .drawings {
  display: none;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    16px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
form,
.bar {
  padding-inline: var(--side);
}
header {
  padding-block: 32px 12px;
}
h1 {
  margin-block: 2px 6px;
  font-size: clamp(24px, 4vw, 34px);
  font-weight: 600;
  line-height: 1.2;
}
h2 {
  font-size: 20px;
  font-weight: 600;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  color: var(--muted);
  font-size: 14px;
}
.warning {
  margin-top: 16px;
  padding: 12px;
  border-radius: 10px;
  background: var(--raised);
}
nav {
  margin-top: 16px;
  max-width: 640px;
}
nav a {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 16px;
  min-height: 44px;
  border-top: 1px solid var(--line);
  color: inherit;
  text-decoration: none;
}
nav a[href]:hover bdi {
  text-decoration: underline;
}
nav span {
  flex: none;
  color: var(--muted);
  font-size: 14px;
}

/* Controls */
input:not([type='checkbox']),
select,
textarea,
button,
.button {
  min-height: 44px;
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  text-decoration: none;
}
select {
  border-right: 10px solid var(--raised);
}
.button {
  display: flex;
  align-items: center;
}
::placeholder {
  color: var(--muted);
}
button,
.button,
summary,
label,
[type='checkbox'] {
  cursor: pointer;
  white-space: nowrap;
}
button:active,
.button:active {
  opacity: 0.7;
}
.primary {
  background: var(--text);
  color: var(--ground);
  font-weight: 600;
}
[type='checkbox'] {
  width: 22px;
  height: 22px;
  accent-color: var(--done);
}
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 20px;
}
.filters input {
  flex: 4 1 200px;
  min-width: 0;
}
.filters select {
  flex: 1 1 140px;
  min-width: 0;
}
.bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding-block: 8px;
  border-bottom: 1px solid var(--line);
  background: var(--ground);
}
.toggle {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
.toggle input {
  accent-color: var(--text);
}
#progress {
  flex: 1;
  padding-inline: 4px;
  color: var(--muted);
  font-size: 14px;
  text-align: end;
}

/* Frames and notes */
.shot > h2 {
  padding-top: 36px;
  font-size: 24px;
}
.frame {
  display: grid;
  gap: 4px 28px;
  align-items: start;
  padding-block: 24px;
  border-bottom: 1px solid var(--line);
}
.still h2 {
  margin-bottom: 8px;
  font-size: 16px;
}
.timecode {
  margin-inline-start: 8px;
  color: var(--muted);
  font:
    14px ui-monospace,
    monospace;
}
figure {
  position: relative;
  max-width: calc(78vh * var(--shape));
  outline: 1px solid var(--line);
}
figure + .facts {
  margin-top: 8px;
}
img {
  display: block;
  width: 100%;
  height: auto;
}
.drawings {
  position: absolute;
  inset: 0;
}
ul {
  padding: 0;
  list-style: none;
}
.note {
  display: flex;
  gap: 12px;
  padding-top: 12px;
}
.pin {
  flex: none;
  width: 26px;
  height: 26px;
  border: 2px solid var(--label);
  border-radius: 50%;
  background: var(--label);
  color: #161616;
  font-size: 13px;
  font-weight: 600;
  line-height: 22px;
  text-align: center;
  white-space: nowrap;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.pin.none {
  width: 12px;
  height: 12px;
  margin: 5px 7px;
}
.resolved .pin {
  background: none;
  color: inherit;
}
.words {
  flex: 1;
  min-width: 0;
}
.label,
blockquote bdi {
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
}
.resolved .status {
  color: var(--done);
}
.text {
  white-space: pre-wrap;
}
.ticked .text {
  color: var(--muted);
}
blockquote {
  margin-top: 8px;
  padding-left: 12px;
  border-left: 2px solid var(--line);
}
summary {
  width: fit-content;
  padding: 12px 16px 12px 0;
  color: var(--muted);
  font-size: 14px;
}
textarea {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  resize: vertical;
}
.tick {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin: -8px -11px 0 -8px;
}
#nothing {
  padding-block: 48px;
  color: var(--muted);
}
form {
  padding-block: 36px 56px;
}
form label {
  display: block;
  margin-top: 16px;
  font-size: 14px;
}
form .filters {
  max-width: 520px;
  margin-block: 4px 12px;
}

@media screen and (min-width: 800px) {
  .frame {
    grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  }
  .still {
    position: sticky;
    top: 72px;
  }
  ul {
    padding-top: 20px;
  }
}
@media screen and (max-width: 480px) {
  .bar button,
  .bar .button {
    padding-inline: 10px;
  }
  .bar {
    font-size: 14px;
  }
}
@page {
  margin: 14mm;
}
@media print {
  :root {
    color-scheme: light;
    --ground: #ffffff;
    --line: #d9d9d9;
    --text: #161616;
    --muted: #666666;
    --done: #1b7a45;
    --side: 1px;
  }
  body {
    font-size: 14px;
  }
  .bar,
  .filters,
  .warning,
  form,
  details {
    display: none;
  }
  .frame {
    display: block;
    padding-block: 14px;
    break-inside: avoid;
  }
  .shot > h2,
  .shot > .facts {
    break-after: avoid;
  }
  figure {
    max-width: calc(75mm * var(--shape));
  }
  .words::after {
    content: attr(data-reply);
    white-space: pre-wrap;
    font-style: italic;
  }
}
