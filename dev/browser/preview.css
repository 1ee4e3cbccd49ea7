/* A phone draws no focus outline and no scroll bar inside a text field. */
input:focus,
textarea:focus {
  outline: none;
}

textarea {
  scrollbar-width: none;
}

/* The browser would otherwise take a swipe, or a drag of a handle, as a scroll. */
[data-testid='grid-list'] {
  touch-action: pan-y;
}

[data-testid='drag-handle'] {
  cursor: grab;
  touch-action: none;
}

/* Tailwind's reset would override placeholderTextColor. */
::placeholder,
:placeholder-shown {
  color: var(--placeholderTextColor) !important;
}

/* react-native-web draws a switch that neither phone has, and ignores thumbColor while it is on. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 15px !important;
}

div:has(+ input[role='switch']) {
  width: 26px !important;
  height: 26px !important;
  margin: 2px !important;
  background-color: white !important;
}

div:has(+ input[role='switch']:checked) {
  margin-left: -28px !important;
}
