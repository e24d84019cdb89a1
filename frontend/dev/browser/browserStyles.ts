/** Without `touch-action: none`, a touch on a drag handle scrolls the page instead of dragging. */
export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = '[data-testid="drag-handle"] { touch-action: none !important; } body { user-select: none; }';
  document.head.append(style);
}
