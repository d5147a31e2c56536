export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const tab = (within, name) => within.getByRole('tab', { name });
