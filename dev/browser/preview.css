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

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
