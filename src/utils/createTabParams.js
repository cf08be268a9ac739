/** Returns the params with which the root stack's Main route shows the tab `tabName`. */
export function createTabParams(tabName, params) {
  return { screen: 'Tabs', params: { screen: tabName, params } };
}
