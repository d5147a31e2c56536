export const depth = {
  control: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.1)' },
  card: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)' },
  sheet: { boxShadow: '0 -4px 12px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 6px 14px rgba(0, 0, 0, 0.28)' },
  button: { boxShadow: '0 4px 8px rgba(255, 71, 0, 0.25)' },
} as const;
