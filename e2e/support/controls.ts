export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function getButton(page, name) {
  return getControl(page, "button", name);
}
