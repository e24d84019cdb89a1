/** react-native-web removes role="dialog" from a Modal that another one covers, which makes its aria-modal invalid. */
export function preserveModalRoles(): void {
  new MutationObserver(() => {
    document.querySelectorAll('[aria-modal]:not([role])').forEach((modal) => modal.setAttribute('role', 'dialog'));
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
