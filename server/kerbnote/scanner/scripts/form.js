/* A page restored from the back-forward cache holds a used submissionId. */
addEventListener('pageshow', (event) => {
  if (event.persisted) location.reload();
});
