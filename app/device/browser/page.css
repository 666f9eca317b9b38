@import "./fonts.css";

:root {
  color-scheme: light dark;
  --page: #ffffff;
  --panel: #f6f5f8;
  --rule: #e1dfe7;
  --edge: #6f6b7b;
  --ink: #17151d;
  --quiet: #5a5666;
  --danger: #a81f2b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #141318;
    --panel: #1c1b22;
    --rule: #302e39;
    --edge: #8d899a;
    --ink: #f1f0f5;
    --quiet: #aeaaba;
    --danger: #ffa3a3;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--page);
  color: var(--ink);
  font-family: "AtkinsonHyperlegibleNext-Regular", system-ui, sans-serif;
  text-size-adjust: 100%;
}

#root {
  display: flex;
  flex-direction: column;
}

.tabs,
.stack {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.tabs[data-menu="left"] {
  flex-direction: row;
}

/* A change inside a screen needs no layout outside it. */
.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* Cheaper than `display: none`, which discards the layout of every descendant. */
.screen[aria-hidden] {
  content-visibility: hidden;
}

/* A list's unchanged rows are not painted again when others are added. Containment would clip a focus ring. */
[data-row-index]:not(:focus-within) {
  contain: layout paint;
}

.date-picker {
  box-sizing: border-box;
  max-width: 100%;
  min-height: 44px;
  margin: 0;
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: 6px;
  appearance: none;
  background: var(--page);
  color: var(--ink);
  font: inherit;
  line-height: 1.5;
}

.date-picker[aria-invalid="true"] {
  padding: 7px 11px;
  border: 2px solid var(--danger);
}

.date-picker:disabled {
  background: var(--panel);
  color: var(--quiet);
}

.day-first-input {
  position: relative;
  width: 11rem;
  max-width: 100%;
}

.day-first-input .date-picker {
  width: 100%;
  padding-right: 44px;
}

.day-first-input .date-picker::placeholder {
  color: var(--quiet);
}

/* Invisible, but laid out over the text input, because the browser anchors its calendar to it. */
.day-first-input [type="date"] {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  opacity: 0;
  pointer-events: none;
}

.day-first-input button {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 44px;
  padding: 0;
  border: 0;
  border-radius: 6px;
  background: none;
  cursor: pointer;
}

.sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: 90dvh;
  margin: auto 0 0;
  padding: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
  /* Keeps the focused option clear of a multi-select's sticky button. */
  scroll-padding-bottom: 5rem;
  border: 1px solid var(--rule);
  border-radius: 6px 6px 0 0;
  background: var(--page);
  color: inherit;
  box-shadow: 0 12px 48px rgb(0 0 0 / 30%);
  outline: none;
  animation: rise 150ms ease-out;
}

.sheet > div {
  display: flex;
  flex-direction: column;
  padding-bottom: env(safe-area-inset-bottom);
}

.sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}

@media (min-width: 900px) {
  .sheet {
    width: min(35rem, 100% - 64px);
    margin: auto;
    border-radius: 6px;
  }
}

@keyframes rise {
  from {
    translate: 0 16px;
  }
}

/* Yellow shows on a dark page and its ink edge on a light one. This outranks react-native-web's resets. */
:root :focus-visible:not(dialog) {
  outline: 3px solid #ffd23f;
  outline-offset: 0;
  box-shadow: 0 0 0 5px #17151d;
  z-index: 1;
}

/* A heading or notice takes focus so that a screen reader starts there. It is no control. */
:root [tabindex="-1"]:focus-visible:not([role="radio"], [role="tab"], [role="option"]) {
  outline: none;
  box-shadow: none;
}

@media (prefers-reduced-motion: reduce) {
  :root body * {
    animation: none;
    transition: none;
  }
}
