const BROWSER_STYLES = `
  body { user-select: none; }
  /* A touch on a drag handle would scroll the page instead of dragging. */
  [data-testid="drag-handle"] { touch-action: none !important; }
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(+ [role="switch"]) { background-color: white !important; }
`;

export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = BROWSER_STYLES;
  document.head.append(style);
}
