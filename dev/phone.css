/* A native multiline TextInput grows with its content. */
textarea {
  field-sizing: content;
}
