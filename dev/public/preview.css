body {
  --page-margin: 24px;
  margin: 0;
  background: #2b2f38;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--page-margin);
  padding: var(--page-margin);
}

/* react-native-web appends dialogs to the body; the second selector lays them over the phone. */
#phone,
body > div:has([aria-modal]) {
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: hidden;
  border-radius: var(--phone-radius);
  transform: translateZ(0);
}

body > div:has([aria-modal]) {
  position: absolute;
  top: var(--page-margin);
  left: var(--page-margin);
}

#phone {
  flex: none;
}

/* A phone gives Chinese, Japanese and Korean fallback glyphs the weight of the Inter file; a browser must be told. */
[style*='Inter-Bold'],
[style*='Inter-SemiBold'] {
  font-weight: bold;
}

#phone :focus:not(:focus-visible),
#phone input {
  outline: none;
}

#controls {
  display: grid;
  gap: 10px;
  width: 300px;
  color: #f4f7fa;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  color-scheme: dark;
}

#controls h1,
#controls h2 {
  margin: 8px 0 0;
  font:
    15px Inter-SemiBold,
    sans-serif;
}

#controls p {
  margin: 0;
  color: #c6d0db;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

#controls select,
#controls button {
  width: 160px;
  padding: 5px;
  font: inherit;
}
