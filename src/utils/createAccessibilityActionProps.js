/** Returns the props that expose `actions`, each `{ name, label, onAction }`, to a screen reader. */
export function createAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find((action) => action.name === nativeEvent.actionName)?.onAction(),
  };
}
