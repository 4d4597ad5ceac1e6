/** In a browser, React Navigation replaces the title with the route name, such as "ItemForm". */
export function preserveDocumentTitle(): void {
  const { title } = document;
  const observer = new MutationObserver(() => {
    if (document.title !== title) {
      document.title = title;
    }
  });
  observer.observe(document.head, { childList: true, subtree: true });
}
