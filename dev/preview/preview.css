/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a focused TextInput has only the border that the app draws. */
input:not([type='date']):focus,
textarea:focus {
  outline: none;
}
