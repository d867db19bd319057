/*
 * A covered screen keeps its layout, as on a phone. With the navigator's `display: none`, Legend List 3.9 measures
 * each cell as 0 high and mounts further cells to fill the viewport, until React's limit of nested updates.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A field's box draws the focus ring. */
input:not([type='date'], [type='time']),
textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}
