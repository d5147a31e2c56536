export const button = (within, name) => within.getByRole('button', { name, exact: true });
