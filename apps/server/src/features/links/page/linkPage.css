:root {
    color-scheme: dark;
    --canvas: #080d14;
    --inset: #0d141e;
    --card: #121b28;
    --raised: #192435;
    --brand: #5ca8ff;
    --bright: #8fc4ff;
    --accent: #6fe3c1;
    --danger: #ff7a85;
    --text: #f4f7fb;
    --secondary: #a3b0c2;
    --border: #26344a;
    --strong: #374863;
    --ink: var(--bright);
    --tint: #16304f;
}

[data-tone='success'] {
    --ink: #57d98a;
    --tint: #123222;
}
[data-tone='warning'],
.refusal {
    --ink: #f7c04a;
    --tint: #382d12;
}
[data-tone='danger'] {
    --ink: var(--danger);
    --tint: #3a1a22;
}

* {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
}

[hidden] {
    display: none !important;
}

:focus-visible {
    outline: 2px solid var(--bright);
    outline-offset: 2px;
}

body {
    display: grid;
    grid-template-columns: minmax(0, 460px);
    place-content: center;
    gap: 16px;
    min-height: 100dvh;
    padding: 16px;
    background: var(--canvas);
    color: var(--text);
    font:
        1rem/1.5 -apple-system,
        BlinkMacSystemFont,
        'Segoe UI',
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
    overflow-wrap: anywhere;
}

h1 {
    font-size: 1.5rem;
    font-weight: 800;
    line-height: 1.25;
}

a {
    color: var(--bright);
    font-weight: 700;
}

button,
input {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

button {
    cursor: pointer;
}
button:hover {
    filter: brightness(1.1);
}
button:active {
    opacity: 0.8;
}
button[aria-disabled='true'] {
    opacity: 0.5;
    cursor: default;
}

footer,
.button,
.tile,
.field button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
}

footer,
dl,
.detail,
.fault,
.notice {
    font-size: 0.875rem;
    line-height: 1.4;
}

footer,
dt,
.detail,
.refusal p,
.field label,
.field button {
    color: var(--secondary);
}

.card {
    display: grid;
    gap: 16px;
    padding: clamp(20px, 5vw, 32px);
    border: 1px solid var(--border);
    border-radius: 28px;
    background: var(--card);
    box-shadow: 0 10px 28px rgb(0 0 0 / 45%);
}

.overline {
    margin-bottom: 4px;
    color: var(--accent);
    font-size: 0.75rem;
    font-weight: 700;
    letter-spacing: 0.1em;
    text-transform: uppercase;
}

.icon {
    flex: none;
    width: 1.375em;
    height: 1.375em;
    fill: none;
    stroke: currentcolor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.tile,
.notice {
    border: 1px solid color-mix(in srgb, var(--ink) 25%, transparent);
    border-radius: 14px;
    background: var(--tint);
}

.tile {
    flex: none;
    width: 2.7em;
    height: 2.7em;
    color: var(--ink);
    font-size: 18px;
}

.notice {
    padding: 12px 16px;
}

/* A live region must stay in the page to be read out, so an empty one only gives up its room. */
.notice:empty,
.fault:empty {
    position: absolute;
    padding: 0;
    border: 0;
}

.file {
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--inset);
}

.name {
    font-weight: 700;
    white-space: pre-wrap;
}

dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 8px 16px;
    padding: 0 4px;
}
dd {
    text-align: end;
}

form {
    display: grid;
    gap: 12px;
    margin-top: 8px;
}

.field {
    position: relative;
    display: flex;
    border: 1px solid var(--strong);
    border-radius: 14px;
    background: var(--raised);
}
.field:focus-within {
    border-color: var(--brand);
    box-shadow: 0 0 0 3px rgb(92 168 255 / 25%);
}
.field:has([aria-invalid='true']) {
    border-color: var(--danger);
}
.field label {
    position: absolute;
    top: -0.75em;
    left: 10px;
    padding: 0 6px;
    border-radius: 6px;
    background: var(--raised);
    font-size: 0.75rem;
    font-weight: 700;
}
.field input {
    flex: 1;
    min-height: 52px;
    padding: 0 16px;
    border-radius: inherit;
    outline-color: transparent;
}
.field button {
    width: 48px;
    border-radius: inherit;
}
.field:focus-within label,
.field [aria-pressed='true'] {
    color: var(--bright);
}

.fault {
    padding: 0 16px;
    color: var(--danger);
}

.button {
    min-height: 44px;
    padding: 0 16px;
    border: 1px solid var(--strong);
    border-radius: 14px;
    font-weight: 700;
}
.primary {
    min-height: 52px;
    border-color: var(--brand);
    background: var(--brand);
    color: var(--canvas);
}

.progress {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 8px;
    font-variant-numeric: tabular-nums;
}

progress {
    grid-column: 1 / -1;
    width: 100%;
    height: 8px;
    overflow: hidden;
    border: 0;
    border-radius: 4px;
    background: var(--border);
    appearance: none;
}
progress::-webkit-progress-bar {
    background: none;
}
progress::-webkit-progress-value {
    background: var(--brand);
}
progress::-moz-progress-bar {
    background: var(--brand);
}

.refusal {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding: 8px 0;
    text-align: center;
    text-wrap: balance;
}
.refusal .tile {
    border-radius: 20px;
    font-size: 24px;
}

/* Large text on a phone. */
@media (max-width: 18em) {
    dl {
        grid-template-columns: 1fr;
        gap: 4px;
    }
    dd {
        text-align: start;
    }
    .file .tile {
        display: none;
    }
}
