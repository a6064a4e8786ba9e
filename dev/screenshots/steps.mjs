// Page steps and lookups that several scenario files share.

export function pressButton(name) {
  return (page) => page.getByRole('button', { name }).first().click();
}

/** Returns a scenario `path` to the detail screen of the first strike that `isMatch` accepts. */
export function createStrikePath(isMatch) {
  return ({ strikeList }) => `/strike/${strikeList.strikes.find(isMatch).id}`;
}
