/*
 * On the web, the stack takes a covered screen out of the layout. Its list would then measure each row as zero high,
 * draw all of them and lose its place. So a covered screen is hidden, and keeps its size.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
